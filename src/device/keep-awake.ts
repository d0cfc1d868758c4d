import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

let lastRequest: Promise<void> = Promise.resolve();

/** Serializes requests, so that a release cannot overtake the activation it belongs to. */
function enqueueRequest(request: () => Promise<void>): void {
  // A browser may refuse the wake lock, and then rejects its release too. Neither affects play.
  lastRequest = lastRequest.then(request).catch(() => undefined);
}

export function keepScreenAwake(): () => void {
  enqueueRequest(activateKeepAwakeAsync);
  // A browser releases the wake lock whenever the tab is hidden.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') enqueueRequest(activateKeepAwakeAsync);
  });
  return () => {
    subscription.remove();
    enqueueRequest(deactivateKeepAwake);
  };
}
