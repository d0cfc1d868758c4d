import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { getFallbackName, type NameError } from '@/domain/names';
import { PLAYERS, type ByPlayer, type Player } from '@/domain/player';
import { TextField } from '@/ui/field';
import { useTheme } from '@/ui/theme';

type Props = Readonly<{
  names: ByPlayer<string>;
  error?: NameError;
  onChange: (names: ByPlayer<string>) => void;
  onFocus?: (player: Player) => void;
}>;

export function NameFields({ names, error, onChange, onFocus }: Props): ReactNode {
  const theme = useTheme();
  const secondInput = useRef<TextInput>(null);
  const returnKeyProps = {
    1: {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => secondInput.current?.focus(),
    },
    2: { returnKeyType: 'done', ref: secondInput },
  } as const;

  return PLAYERS.map((player) => (
    <TextField
      key={player}
      {...returnKeyProps[player]}
      label={getFallbackName(player)}
      dotColor={theme.accent[player].background}
      value={names[player]}
      onChangeText={(name) => onChange({ ...names, [player]: name })}
      onFocus={() => onFocus?.(player)}
      autoCapitalize="words"
      error={error?.player === player ? error.message : undefined}
      testID={`name-${player}`}
      errorTestID="name-error"
    />
  ));
}
