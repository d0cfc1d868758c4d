import { router } from 'expo-router';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { canUndo } from '@/domain/corrections';
import type { GameId } from '@/domain/games/catalog';
import { Header } from '@/ui/header';
import { IconButton } from '@/ui/icon-button';

import { BoardMenu } from './board-menu';
import { BoardPrompt } from './board-prompt';
import { getPrompt, type BoardProps } from './board-status';
import { UndoButton } from './undo-button';
import { formatGame, formatSeriesPosition, joinDetails } from '../shared/format';

const MIN_WIDTH_FOR_TITLE = 340;
const MIN_WIDTH_FOR_TITLE_AND_PROMPT = 370;

type BarProps = Readonly<{
  title: string;
  subtitle: string;
  gameType: GameId;
  target: number;
  prompt: ReturnType<typeof getPrompt>;
  isUndoEnabled: boolean;
  isLocked: boolean;
  onOpenMenu: () => void;
}>;

const HeaderBar = memo(function HeaderBar(props: BarProps): ReactNode {
  const openRules = useCallback(
    () => router.navigate(`/rules?game=${props.gameType}`),
    [props.gameType],
  );
  const minWidth = props.prompt ? MIN_WIDTH_FOR_TITLE_AND_PROMPT : MIN_WIDTH_FOR_TITLE;
  const isCompact = useWindowDimensions().width < minWidth;
  const actions = (
    <>
      {props.prompt && (
        <BoardPrompt key={props.prompt} prompt={props.prompt} target={props.target} />
      )}
      <UndoButton disabled={!props.isUndoEnabled || props.isLocked} />
      <IconButton
        icon="rules"
        label="Rules"
        disabled={props.isLocked}
        onPress={openRules}
        testID="board-rules"
      />
      <IconButton
        icon="menu"
        label="Menu"
        disabled={props.isLocked}
        onPress={props.onOpenMenu}
        testID="board-menu"
      />
    </>
  );
  return (
    <Header title={props.title} subtitle={props.subtitle} actions={actions} isCompact={isCompact} />
  );
});

export function BoardHeader({ match, gamesWon }: BoardProps): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = useCallback(() => setIsMenuOpen(true), []);

  const isLocked = match.status !== 'in_progress';
  const prompt = getPrompt({ match, gamesWon });
  const roundNumber = match.rounds.length + (isLocked ? 0 : 1);
  const seriesPosition = match.series && formatSeriesPosition(match.series);

  return (
    <>
      <HeaderBar
        title={joinDetails(
          formatGame(match),
          match.scoring.kind === 'rounds' && `Round ${roundNumber}`,
        )}
        subtitle={joinDetails(`First to ${match.target}`, !prompt && seriesPosition)}
        gameType={match.gameType}
        target={match.target}
        prompt={prompt}
        isUndoEnabled={canUndo(match)}
        isLocked={isLocked}
        onOpenMenu={openMenu}
      />
      {isMenuOpen && <BoardMenu match={match} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
