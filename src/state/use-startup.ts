import { useEffect, useState } from 'react';

import type { Device } from '@/device/device';
import { createStorageError } from '@/storage/storage-error';

import { openStore, type StorageError, type Store } from './store';

type StartupState =
  | Readonly<{ status: 'opening' }>
  | Readonly<{ status: 'ready'; store: Store }>
  | Readonly<{ status: 'failed'; error: StorageError }>;

type Startup = Readonly<{
  state: StartupState;
  retryOpen: () => void;
  openNewDatabase: () => Promise<void>;
}>;

export function useStartup(device: Device): Startup {
  const [state, setState] = useState<StartupState>({ status: 'opening' });
  const isOpening = state.status === 'opening';

  useEffect(() => {
    if (!isOpening) return;
    const setFailed = (error: StorageError): void => setState({ status: 'failed', error });
    void openStore(device, setFailed).match(
      (store) => setState({ status: 'ready', store }),
      setFailed,
    );
  }, [device, isOpening]);

  function retryOpen(): void {
    setState({ status: 'opening' });
  }

  async function openNewDatabase(): Promise<void> {
    try {
      await device.switchToNewDatabase();
      retryOpen();
    } catch (cause) {
      setState({ status: 'failed', error: createStorageError(cause) });
    }
  }

  return { state, retryOpen, openNewDatabase };
}
