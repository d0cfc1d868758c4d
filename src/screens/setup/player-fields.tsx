import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cleanName, getNameKey, isSameName, parseNames, type NameError } from '@/domain/names';
import { PLAYERS, type ByPlayer, type Player } from '@/domain/player';
import { usePairWins, useRecentNames } from '@/state/queries';
import { OptionButton } from '@/ui/choice';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';

import { formatRecord } from '../shared/format';
import { NameFields } from '../shared/name-fields';

const MAX_CHIP_COUNT = 5;

type Props = Readonly<{
  names: ByPlayer<string>;
  error?: NameError;
  onChange: (names: ByPlayer<string>) => void;
}>;

export function PlayerFields({ names, error, onChange }: Props): ReactNode {
  const [focusedPlayer, setFocusedPlayer] = useState<Player | null>(null);
  const wins = usePairWins(parseNames(names).unwrapOr(null));
  const suggestions = useRecentNames()
    .filter((name) => !PLAYERS.some((player) => isSameName(name, names[player])))
    .slice(0, MAX_CHIP_COUNT);
  const blankPlayer = PLAYERS.find((player) => cleanName(names[player]) === '');

  /** Completes the name being typed; otherwise fills a blank field, or replaces a full one. */
  function applySuggestion(name: string): void {
    const isCompletion =
      focusedPlayer && getNameKey(name).startsWith(getNameKey(names[focusedPlayer]));
    const player = isCompletion ? focusedPlayer : (blankPlayer ?? focusedPlayer ?? 2);
    onChange({ ...names, [player]: name });
  }

  return (
    <>
      <NameFields names={names} error={error} onChange={onChange} onFocus={setFocusedPlayer} />
      {suggestions.length > 0 && (
        <View role="group" aria-label="Recent names" style={styles.chips}>
          {suggestions.map((name) => (
            <OptionButton
              key={name}
              appearance="chips"
              label={name}
              value={name}
              onSelect={applySuggestion}
              testID="recent-name"
            />
          ))}
        </View>
      )}
      {!blankPlayer && wins && wins[1] + wins[2] > 0 && (
        <Text
          preset="label"
          testID="pair-record"
        >{`Head to head: ${formatRecord(names, wins)}`}</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
});
