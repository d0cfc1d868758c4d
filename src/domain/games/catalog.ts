import { CORNHOLE_RULES } from './cornhole-rules';
import { DARTS_RULES } from './darts-rules';
import { TABLE_TENNIS_RULES } from './table-tennis-rules';

export const GAME_IDS = ['table_tennis', 'darts', 'cornhole'] as const;

export type GameId = (typeof GAME_IDS)[number];

type GameType = Readonly<{
  label: string;
  defaultTarget: number;
  unit: 'points' | 'legs';
  rulesMarkdown: string;
}>;

export const GAMES: Readonly<Record<GameId, GameType>> = {
  table_tennis: {
    label: 'Table tennis',
    defaultTarget: 11,
    unit: 'points',
    rulesMarkdown: TABLE_TENNIS_RULES,
  },
  darts: { label: 'Darts', defaultTarget: 3, unit: 'legs', rulesMarkdown: DARTS_RULES },
  cornhole: { label: 'Cornhole', defaultTarget: 21, unit: 'points', rulesMarkdown: CORNHOLE_RULES },
};

export function parseGameId(text: string | undefined): GameId | undefined {
  return GAME_IDS.find((id) => id === text);
}
