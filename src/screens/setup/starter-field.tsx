import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyFallbackNames } from '@/domain/names';
import { PLAYERS, type Player } from '@/domain/player';
import type { SetupForm } from '@/domain/setup-form';
import { Announcement } from '@/ui/announcement';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Field } from '@/ui/field';
import { SPACE } from '@/ui/theme';

type Props = Readonly<{ form: SetupForm; onChange: (starter: Player) => void }>;

export function StarterField({ form, onChange }: Props): ReactNode {
  const [isTossed, setIsTossed] = useState(false);
  const names = applyFallbackNames(form.names);
  const label = form.gameType === 'table_tennis' ? 'Serves first' : 'Throws first';
  const tossResult = `${names[form.starter]} won the toss`;

  function selectStarter(starter: Player): void {
    setIsTossed(false);
    onChange(starter);
  }

  function tossCoin(): void {
    setIsTossed(true);
    onChange(Math.random() < 0.5 ? 1 : 2);
  }

  return (
    <Field label={isTossed ? `${label}: ${tossResult}` : label}>
      <View style={styles.row}>
        <View style={styles.choice}>
          <Choice
            label={label}
            options={PLAYERS.map((player) => ({
              value: player,
              label: names[player],
              testID: `first-${player}`,
            }))}
            value={form.starter}
            onChange={selectStarter}
          />
        </View>
        <Button label="Toss a coin" variant="secondary" onPress={tossCoin} testID="first-toss" />
      </View>
      {isTossed && <Announcement text={tossResult} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  choice: { flex: 1 },
});
