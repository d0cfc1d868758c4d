import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { GAMES } from '@/domain/games/catalog';
import type { MatchSummary } from '@/domain/history';
import { LinkRow } from '@/ui/rows';
import { SwipeRow } from '@/ui/swipe-row';
import { SWIPE_ACTION_WIDTH } from '@/ui/swipe-row-props';
import { COMPACT_FONT_SCALE, Text } from '@/ui/text';
import { createStyleHook, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { formatScoreline, formatSeriesPosition, joinDetails } from './format';
import { Scoreline } from './scoreline';
import { useDeleteMatch } from './use-delete-match';
import { useFormatDateTime } from './use-format-date-time';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

export const MatchRow = memo(function MatchRow({
  match,
}: Readonly<{ match: MatchSummary }>): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const formatDateTime = useFormatDateTime();
  const deleteMatch = useDeleteMatch();

  const { id, gameType, names, scores, winner, seriesPosition } = match;
  const caption = joinDetails(
    GAMES[gameType].label,
    seriesPosition && formatSeriesPosition(seriesPosition),
    formatDateTime(match.endedAt),
  );

  const deleteButton = (
    <Touchable onPress={() => deleteMatch(id)} testID="row-delete" style={styles.delete}>
      <Text preset="strong" color={theme.surface} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        Delete
      </Text>
    </Touchable>
  );

  return (
    <SwipeRow itemId={id} action={deleteButton}>
      <LinkRow
        icon={gameType}
        title={<Scoreline names={names} scores={scores} />}
        caption={caption}
        aria-label={`${formatScoreline(names, scores)} ${caption}. ${names[winner]} won.`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => void deleteMatch(id)}
        onPress={() => router.navigate(`/match/${id}`)}
        testID="history-row"
      />
    </SwipeRow>
  );
});

const useStyles = createStyleHook((theme) => ({
  delete: {
    width: SWIPE_ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.danger,
  },
}));
