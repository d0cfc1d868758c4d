import { useState, type ReactNode } from 'react';

import { planRestore, restoreBackup, type Progress, type RestorePlan } from '@/state/data-actions';
import { useStore } from '@/state/store-context';
import { Dialog } from '@/ui/dialog';
import { useLockInput } from '@/ui/input-lock';
import { LinkRow } from '@/ui/rows';
import { useShowToast } from '@/ui/toast-context';

import { formatCount, formatMatchCount } from '../shared/format';
import { useReportFailure } from '../shared/use-report-failure';

type Step =
  | Readonly<{ name: 'idle' | 'checking' }>
  | Readonly<{ name: 'refused'; reason: string }>
  | Readonly<{ name: 'confirming'; plan: RestorePlan }>
  | Readonly<{ name: 'restoring'; progress: Progress }>;

function describeStep(step: Step): string {
  if (step.name === 'checking') return 'Checking the file…';
  if (step.name !== 'restoring') return 'Adds its matches to the ones on this device';
  const { doneCount, totalCount } = step.progress;
  return `Adding… ${doneCount.toLocaleString()} of ${totalCount.toLocaleString()}`;
}

function describePlan({ newCount, existingCount }: RestorePlan): string {
  const newMatches = formatCount(newCount, 'new match', 'new matches');
  return `${newMatches}, ${existingCount.toLocaleString()} already here. Nothing here will be changed or removed.`;
}

export function RestoreRow(): ReactNode {
  const store = useStore();
  const showToast = useShowToast();
  const lockInput = useLockInput();
  const reportFailure = useReportFailure();
  const [step, setStep] = useState<Step>({ name: 'idle' });
  const resetStep = (): void => setStep({ name: 'idle' });

  async function chooseFile(): Promise<void> {
    // Input stays unlocked while picking, because older browsers never report a cancelled picker.
    const file = await store.device.pickFile();
    if (!file) return;
    setStep({ name: 'checking' });
    lockInput(
      planRestore(store, file).match(
        (plan) => setStep({ name: 'confirming', plan }),
        (reason) => setStep({ name: 'refused', reason }),
      ),
    );
  }

  async function restoreMatches({ backup, newCount }: RestorePlan): Promise<void> {
    const showProgress = (progress: Progress): void => setStep({ name: 'restoring', progress });
    showProgress({ doneCount: 0, totalCount: newCount });
    const result = restoreBackup(store, backup, showProgress).andTee((addedCount) =>
      showToast(`Restored ${formatMatchCount(addedCount)}`),
    );
    await reportFailure(result, 'restore the backup');
    resetStep();
  }

  return (
    <>
      <LinkRow
        title="Restore a backup"
        caption={describeStep(step)}
        onPress={() => void chooseFile()}
        testID="backup-restore"
      />
      {step.name === 'refused' && (
        <Dialog
          title="Can't restore this file"
          message={`${step.reason} Nothing was changed.`}
          cancelLabel="Close"
          onCancel={resetStep}
        />
      )}
      {step.name === 'confirming' &&
        (step.plan.newCount > 0 ? (
          <Dialog
            title="Restore this backup?"
            message={describePlan(step.plan)}
            confirm={{ label: 'Restore', onPress: () => restoreMatches(step.plan) }}
            onCancel={resetStep}
          />
        ) : (
          <Dialog
            title="Nothing to add"
            message={describePlan(step.plan)}
            cancelLabel="Close"
            onCancel={resetStep}
          />
        ))}
    </>
  );
}
