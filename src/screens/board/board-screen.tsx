import type { ReactNode } from 'react';

import { isScoredByVisits, type Match } from '@/domain/match';
import { useGamesWon } from '@/state/queries';
import { useLiveMatch } from '@/state/use-live-match';
import { Announcement } from '@/ui/announcement';
import { ScreenFrame } from '@/ui/screen-frame';
import { ScreenToasts } from '@/ui/toast';

import { BoardHeader } from './board-header';
import { describeBoard, type BoardProps } from './board-status';
import { MissingScreen } from '../shared/notices';
import { CornholeBoard } from './cornhole/cornhole-board';
import { DartsBoard } from './darts/darts-board';
import { TapBoard } from './taps/tap-board';
import { useKeepAwake } from './use-keep-awake';
import { useWinSheet } from './use-win-sheet';

/** Above the bottom row of buttons. */
const TOAST_POSITION = { bottom: 80 };

function BoardBody({ match, gamesWon }: BoardProps): ReactNode {
  if (isScoredByVisits(match)) return <DartsBoard match={match} />;
  if (match.scoring.kind === 'rounds') return <CornholeBoard match={match} gamesWon={gamesWon} />;
  return <TapBoard match={match} gamesWon={gamesWon} />;
}

function LiveBoard({ gamesWon }: Pick<BoardProps, 'gamesWon'>): ReactNode {
  // A saved or discarded match stays on screen until the navigation away from it completes.
  const match = useLiveMatch((next) => next !== null);
  if (!match) return null;
  return (
    <>
      <BoardHeader match={match} gamesWon={gamesWon} />
      <BoardBody match={match} gamesWon={gamesWon} />
      <Announcement text={describeBoard({ match, gamesWon })} />
    </>
  );
}

function BoardFrame({ series }: Pick<Match, 'series'>): ReactNode {
  useKeepAwake();
  useWinSheet();
  return (
    <ScreenFrame isBackdrop>
      <LiveBoard gamesWon={useGamesWon(series)} />
      <ScreenToasts position={TOAST_POSITION} />
    </ScreenFrame>
  );
}

export function BoardScreen(): ReactNode {
  // Renders once per match. Only LiveBoard renders on a tap.
  const match = useLiveMatch((next, current) => next !== null && next.id !== current?.id);
  return match ? (
    <BoardFrame series={match.series} />
  ) : (
    <MissingScreen title="No match is being played" />
  );
}
