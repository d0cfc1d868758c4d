import { createContext, use, useCallback, useMemo, useRef, useState, type ReactNode } from 'react';

const TOAST_DURATION_MS = 5000;

export type Toast = Readonly<{ id: number; message: string; onUndo?: () => void }>;

type ShowToast = (message: string, onUndo?: () => void) => void;

type ToastState = Readonly<{
  toasts: readonly Toast[];
  /** The outlet that was mounted last, which is the one on top. */
  activeOutletId?: string;
  registerOutlet: (id: string) => () => void;
  dismissToast: (id: number) => void;
}>;

const ShowToastContext = createContext<ShowToast>(() => undefined);
const ToastStateContext = createContext<ToastState | null>(null);

export function ToastProvider({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const [toasts, setToasts] = useState<readonly Toast[]>([]);
  const [outletIds, setOutletIds] = useState<readonly string[]>([]);
  const nextToastId = useRef(0);

  const dismissToast = useCallback((id: number) => {
    setToasts((current) => current.filter((toast) => toast.id !== id));
  }, []);

  const showToast = useCallback<ShowToast>(
    (message, onUndo) => {
      const id = nextToastId.current++;
      // A repeated message replaces the earlier toast, unless that one has its own Undo.
      setToasts((current) => [
        ...current.filter((toast) => toast.message !== message || toast.onUndo),
        { id, message, onUndo },
      ]);
      setTimeout(() => dismissToast(id), TOAST_DURATION_MS);
    },
    [dismissToast],
  );

  const registerOutlet = useCallback((id: string) => {
    setOutletIds((ids) => [...ids, id]);
    return () => setOutletIds((ids) => ids.filter((other) => other !== id));
  }, []);

  const activeOutletId = outletIds.at(-1);
  const state = useMemo(
    () => ({ toasts, activeOutletId, registerOutlet, dismissToast }),
    [toasts, activeOutletId, registerOutlet, dismissToast],
  );

  return (
    <ShowToastContext value={showToast}>
      <ToastStateContext value={state}>{children}</ToastStateContext>
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  return use(ShowToastContext);
}

export function useToastState(): ToastState {
  const state = use(ToastStateContext);
  if (!state) throw new Error('useToastState was called outside ToastProvider');
  return state;
}
