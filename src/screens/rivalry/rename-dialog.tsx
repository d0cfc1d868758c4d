import { useState, type ReactNode } from 'react';

import { cleanName, findNameError } from '@/domain/names';
import { PLAYERS, type ByPlayer, type Player } from '@/domain/player';
import { previewRename, renamePlayer } from '@/state/history-actions';
import { useStore } from '@/state/store-context';
import { Choice } from '@/ui/choice';
import { Dialog } from '@/ui/dialog';
import { TextField } from '@/ui/field';

import { formatMatchCount } from '../shared/format';
import { useReportFailure } from '../shared/use-report-failure';

type Props = Readonly<{ names: ByPlayer<string>; onClose: () => void }>;

/** `changeCount` and `conflictCount` are the result of checking the typed name. */
type Form = Readonly<{
  player: Player;
  input: string;
  changeCount?: number;
  conflictCount?: number;
}>;

export function RenameDialog({ names, onClose }: Props): ReactNode {
  const store = useStore();
  const reportFailure = useReportFailure();
  const [form, setForm] = useState<Form>({ player: 1, input: names[1] });

  const oldName = names[form.player];
  const newName = cleanName(form.input);
  const error = form.conflictCount
    ? `${newName} would be playing themselves in ${formatMatchCount(form.conflictCount)}.`
    : (findNameError(newName) ?? undefined);

  const canContinue = error === undefined && newName !== oldName;

  async function checkName(): Promise<void> {
    const preview = previewRename(store, oldName, newName).map((result) =>
      result.match(
        (changeCount) => setForm({ ...form, changeCount }),
        (conflictCount) => setForm({ ...form, conflictCount }),
      ),
    );
    await reportFailure(preview, 'check that name');
  }

  async function applyRename(): Promise<void> {
    if (await reportFailure(renamePlayer(store, oldName, newName), 'rename the player')) onClose();
  }

  if (form.changeCount !== undefined) {
    return (
      <Dialog
        title={`Rename ${oldName} to ${newName}?`}
        message={`This changes ${formatMatchCount(form.changeCount)}. If ${newName} has matches already, the two records merge for good.`}
        confirm={{ label: 'Rename', onPress: applyRename }}
        onCancel={() => setForm({ ...form, changeCount: undefined })}
      />
    );
  }
  return (
    <Dialog
      title="Rename a player everywhere"
      isForm
      confirm={{
        label: 'Continue',
        disabled: !canContinue,
        onPress: checkName,
      }}
      onCancel={onClose}
    >
      <Choice
        label="Player"
        options={PLAYERS.map((player) => ({
          value: player,
          label: names[player],
          testID: `rename-${player}`,
        }))}
        value={form.player}
        onChange={(player) => setForm({ player, input: names[player] })}
      />
      <TextField
        label="New name"
        value={form.input}
        onChangeText={(input) => setForm({ player: form.player, input })}
        autoCapitalize="words"
        onSubmitEditing={() => canContinue && void checkName()}
        error={error}
        testID="new-name"
        errorTestID="name-error"
      />
    </Dialog>
  );
}
