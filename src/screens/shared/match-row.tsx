import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { GAMES } from '@/domain/games/catalog';
import type { MatchSummary } from '@/domain/history';
import { useLockInput } from '@/ui/input-lock';
import { LinkRow } from '@/ui/rows';
import { SwipeRow } from '@/ui/swipe-row';
import { SWIPE_ACTION_WIDTH } from '@/ui/swipe-row-props';
import { TapTarget } from '@/ui/tap-target';
import { COMPACT_FONT_SCALE, Text } from '@/ui/text';
import { createStyleHook, useTheme } from '@/ui/theme';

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
  const lockInput = useLockInput();
  const deleteMatch = useDeleteMatch();

  const { id, gameType, names, scores, winner, series } = match;
  const caption = joinDetails(
    GAMES[gameType].label,
    series && formatSeriesPosition(series),
    formatDateTime(match.endedAt),
  );

  function deleteRow(): void {
    lockInput();
    lockInput(deleteMatch(id));
  }

  // A TapTarget, because a browser sends no click for a tap that follows a fast swipe.
  const deleteButton = (
    <TapTarget label="Delete" onTap={deleteRow} testID="row-delete" style={styles.delete}>
      <Text preset="strong" color={theme.surface} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        Delete
      </Text>
    </TapTarget>
  );

  return (
    <SwipeRow itemId={id} action={deleteButton}>
      <LinkRow
        icon={gameType}
        title={<Scoreline names={names} scores={scores} />}
        caption={caption}
        aria-label={`${formatScoreline(names, scores)} ${caption}. ${names[winner]} won.`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') deleteRow();
        }}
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
