import { getFirstThrower } from './games/cornhole';
import { getDartsTurn, getLegStarter } from './games/darts';
import { getServer } from './games/table-tennis';
import { isScoredByVisits, type Match } from './match';
import { getOpponent, type Player } from './player';

/** Returns the player who serves or throws next. */
export function getActivePlayer(match: Match): Player {
  switch (match.gameType) {
    case 'table_tennis':
      return getServer(match);
    case 'darts':
      return isScoredByVisits(match) ? getDartsTurn(match).player : getLegStarter(match);
    case 'cornhole':
      return getFirstThrower(match);
  }
}

export function switchStarter(match: Match): Match {
  return { ...match, starter: getOpponent(match.starter) };
}

/** False once play determines the turn: mid-leg in darts, or after a score in cornhole. */
export function canSwitchStarter(match: Match): boolean {
  return getActivePlayer(switchStarter(match)) !== getActivePlayer(match);
}
