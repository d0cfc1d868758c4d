import { useState, type ReactNode } from 'react';

import type { Match } from '@/domain/match';
import { parseNames } from '@/domain/names';
import { getFieldError } from '@/domain/setup-form';
import { parseTarget, validateTargetChange } from '@/domain/target';
import { Dialog } from '@/ui/dialog';

import { NameFields } from '../shared/name-fields';
import { TargetField } from '../shared/target-field';
import { useSendCommand } from '../shared/use-send-command';

type Props = Readonly<{ match: Match; onClose: () => void }>;

export function EditMatchDialog({ match, onClose }: Props): ReactNode {
  const sendCommand = useSendCommand();
  const [nameInput, setNameInput] = useState(match.names);
  const [targetInput, setTargetInput] = useState(String(match.target));

  const names = parseNames(nameInput);
  const target = parseTarget(targetInput).andThen((value) => validateTargetChange(match, value));

  async function saveChanges(): Promise<void> {
    if (names.isErr() || target.isErr()) return;
    if (await sendCommand({ type: 'EDIT', names: names.value, target: target.value })) onClose();
  }

  return (
    <Dialog
      title="Edit names and target"
      isForm
      confirm={{ label: 'Save', disabled: names.isErr() || target.isErr(), onPress: saveChanges }}
      onCancel={onClose}
    >
      <NameFields names={nameInput} error={getFieldError(names)} onChange={setNameInput} />
      <TargetField
        gameType={match.gameType}
        value={targetInput}
        error={getFieldError(target)}
        onChange={setTargetInput}
      />
    </Dialog>
  );
}
