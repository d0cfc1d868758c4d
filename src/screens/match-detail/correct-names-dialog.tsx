import { useState, type ReactNode } from 'react';

import type { Match } from '@/domain/match';
import { parseNames } from '@/domain/names';
import { getFieldError } from '@/domain/setup-form';
import { correctNames } from '@/state/history-actions';
import { useStore } from '@/state/store-context';
import { Dialog } from '@/ui/dialog';

import { NameFields } from '../shared/name-fields';
import { useReportFailure } from '../shared/use-report-failure';

type Props = Readonly<{ match: Match; onClose: () => void }>;

export function CorrectNamesDialog({ match, onClose }: Props): ReactNode {
  const store = useStore();
  const reportFailure = useReportFailure();
  const [input, setInput] = useState(match.names);
  const names = parseNames(input);

  async function saveNames(): Promise<void> {
    if (names.isErr()) return;
    if (await reportFailure(correctNames(store, match, names.value), 'change the names')) onClose();
  }

  const scope = match.series ? 'every game of this series' : 'this match only';
  return (
    <Dialog
      title="Correct names"
      message={`This changes ${scope}. To rename someone everywhere, open Head to head.`}
      isForm
      confirm={{ label: 'Save', disabled: names.isErr(), onPress: saveNames }}
      onCancel={onClose}
    >
      <NameFields names={input} error={getFieldError(names)} onChange={setInput} />
    </Dialog>
  );
}
