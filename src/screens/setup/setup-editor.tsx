import { useState, type ReactNode } from 'react';

import { GAME_IDS, GAMES } from '@/domain/games/catalog';
import { getFieldError, parseSetupForm, selectGame, type SetupForm } from '@/domain/setup-form';
import { useSettings } from '@/state/queries';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Screen } from '@/ui/screen';

import { GameOptionFields } from './game-option-fields';
import { PlayerFields } from './player-fields';
import { StarterField } from './starter-field';
import { TargetField } from '../shared/target-field';
import { useStartMatch } from '../shared/use-start-match';

const GAME_OPTIONS = GAME_IDS.map((id) => ({
  value: id,
  label: GAMES[id].label,
  icon: id,
  testID: `game-${id}`,
}));

export function SetupEditor({ initialForm }: Readonly<{ initialForm: SetupForm }>): ReactNode {
  const { optionsByGame } = useSettings();
  const { requestStart, discardDialog } = useStartMatch();
  const [form, setForm] = useState(initialForm);

  const setup = parseSetupForm(form);
  const errors = getFieldError(setup) ?? {};

  function changeForm(changes: Partial<SetupForm>): void {
    setForm((current) => ({ ...current, ...changes }));
  }

  async function submitForm(): Promise<void> {
    if (setup.isOk()) await requestStart(setup.value);
  }

  return (
    <Screen
      title="New match"
      footer={<Button label="Start" disabled={setup.isErr()} onPress={submitForm} testID="start" />}
    >
      <Choice
        label="Game"
        appearance="tiles"
        options={GAME_OPTIONS}
        value={form.gameType}
        onChange={(gameType) => setForm(selectGame(form, gameType, optionsByGame[gameType]))}
      />
      <PlayerFields
        names={form.names}
        error={errors.names}
        onChange={(names) => changeForm({ names })}
      />
      <TargetField
        gameType={form.gameType}
        value={form.target}
        error={errors.target}
        onChange={(target) => changeForm({ target, isTargetEdited: true })}
      />
      <GameOptionFields form={form} errors={errors} onChange={changeForm} />
      <StarterField form={form} onChange={(starter) => changeForm({ starter })} />
      {discardDialog}
    </Screen>
  );
}
