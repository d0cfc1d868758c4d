import type { GameId } from './games/catalog';
import type { GameOptions } from './setup';

export type Settings = Readonly<{
  hapticsEnabled: boolean;
  keepAwake: boolean;
  theme: 'system' | 'light' | 'dark';
  lastBackupAt: string | null;
  lastGameType: GameId;
  optionsByGame: Readonly<Partial<Record<GameId, GameOptions>>>;
}>;

export const DEFAULT_SETTINGS: Settings = {
  hapticsEnabled: true,
  keepAwake: true,
  theme: 'system',
  lastBackupAt: null,
  lastGameType: 'table_tennis',
  optionsByGame: {},
};
