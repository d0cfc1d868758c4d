import type { ReactNode } from 'react';

import { GAMES, type GameId } from '@/domain/games/catalog';
import { parseTarget } from '@/domain/target';
import { TextField } from '@/ui/field';

import { formatUnits } from './format';

type Props = Readonly<{
  gameType: GameId;
  value: string;
  error?: string;
  onChange: (text: string) => void;
}>;

function describeTarget(target: number, gameType: GameId): string {
  const description = `First to ${formatUnits(target, gameType)}`;
  return GAMES[gameType].unit === 'legs' && target > 1
    ? `${description}, which is best of ${2 * target - 1}`
    : description;
}

export function TargetField({ gameType, value, error, onChange }: Props): ReactNode {
  return (
    <TextField
      label="Target"
      value={value}
      onChangeText={onChange}
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      note={parseTarget(value)
        .map((target) => describeTarget(target, gameType))
        .unwrapOr(undefined)}
      error={error}
      testID="target"
      errorTestID="target-error"
    />
  );
}
