import { useState, type ReactNode } from 'react';

import { deleteAllData } from '@/state/data-actions';
import { useStore } from '@/state/store-context';
import { Dialog } from '@/ui/dialog';
import { LinkRow } from '@/ui/rows';
import { useShowToast } from '@/ui/toast-context';

import { useReportFailure } from '../shared/use-report-failure';

export function DeleteAllRow(): ReactNode {
  const store = useStore();
  const showToast = useShowToast();
  const reportFailure = useReportFailure();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    if (await reportFailure(deleteAllData(store), 'delete your data'))
      showToast('All data deleted');
    setIsConfirming(false);
  }

  return (
    <>
      <LinkRow
        title="Delete all data"
        isDestructive
        onPress={() => setIsConfirming(true)}
        testID="delete-all"
      />
      {isConfirming && (
        <Dialog
          title="Delete all data?"
          message="Every match on this device, finished or not, and your settings will be deleted. This can't be undone, so save a backup first if you may want them again."
          confirm={{ label: 'Delete all', variant: 'danger', onPress: confirmDeletion }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
