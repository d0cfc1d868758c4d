import { useEffect, useState } from 'react';

import type { Device } from '@/device/device';
import { createStorageError } from '@/storage/storage-error';

import { openStore, type StorageError, type Store } from './store';

type StartupState =
  | Readonly<{ status: 'opening' }>
  | Readonly<{ status: 'ready'; store: Store }>
  | Readonly<{ status: 'failed'; error: StorageError }>;

type Startup = Readonly<{ state: StartupState; retry: () => void; startAfresh: () => void }>;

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

  return {
    state,
    retry: () => setState({ status: 'opening' }),
    startAfresh: () => {
      try {
        device.switchToNewDatabase();
        setState({ status: 'opening' });
      } catch (cause) {
        setState({ status: 'failed', error: createStorageError(cause) });
      }
    },
  };
}
