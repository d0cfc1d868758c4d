import { useState, type ReactNode } from 'react';

import { saveBackup, saveHistoryCsv } from '@/state/data-actions';
import type { StorageResult, Store } from '@/state/store';
import { useStore } from '@/state/store-context';
import { LinkRow } from '@/ui/rows';
import { useShowToast } from '@/ui/toast-context';

import { useFormatDateTime } from '../shared/use-format-date-time';
import { useReportFailure } from '../shared/use-report-failure';

type ExportRowProps = Readonly<{
  title: string;
  caption: string;
  saveFile: (store: Store) => StorageResult<boolean>;
  successMessage: string;
  failedAction: string;
  testID: string;
}>;

function ExportRow({
  caption,
  saveFile,
  successMessage,
  failedAction,
  ...row
}: ExportRowProps): ReactNode {
  const store = useStore();
  const showToast = useShowToast();
  const reportFailure = useReportFailure();
  const [isSaving, setIsSaving] = useState(false);

  async function exportFile(): Promise<void> {
    setIsSaving(true);
    const result = saveFile(store).andTee((isSaved) => isSaved && showToast(successMessage));
    await reportFailure(result, failedAction);
    setIsSaving(false);
  }

  return <LinkRow {...row} caption={isSaving ? 'Saving…' : caption} onPress={exportFile} />;
}

export function BackupRow({ lastBackupAt }: Readonly<{ lastBackupAt: string | null }>): ReactNode {
  const formatDateTime = useFormatDateTime();
  return (
    <ExportRow
      title="Save a backup"
      caption={lastBackupAt ? `Last backup: ${formatDateTime(lastBackupAt)}` : 'No backup made yet'}
      saveFile={saveBackup}
      successMessage="Backup saved"
      failedAction="save the backup"
      testID="backup-save"
    />
  );
}

export function CsvRow(): ReactNode {
  return (
    <ExportRow
      title="Export History as CSV"
      caption="For a spreadsheet"
      saveFile={saveHistoryCsv}
      successMessage="History exported"
      failedAction="export History"
      testID="export-csv"
    />
  );
}
