import assert from 'node:assert/strict';

import { by, device, element, waitFor } from 'detox';

import type { Driver } from '../acceptance/driver';

const TIMEOUT_MS = 15_000;

/** Detox waits for timers under 1.5 s, so the app's brief input locks are over when this returns. */
async function findControl(testID: string) {
  const control = element(by.id(testID)).atIndex(0);
  await waitFor(control).toExist().withTimeout(TIMEOUT_MS);
  return control;
}

export const detoxDriver: Driver = {
  tapControl: async (testID) => (await findControl(testID)).tap(),

  tapDisabledControl: async (testID) => {
    const control = await findControl(testID);
    if (device.getPlatform() === 'ios') {
      const disabledControl = element(by.id(testID).and(by.traits(['notEnabled'])));
      await waitFor(disabledControl).toExist().withTimeout(TIMEOUT_MS);
    } else {
      assert.equal((await control.getAttributes()).enabled, false);
    }
    // Detox refuses to tap a control that a sheet covers, which a finger cannot reach either.
    await control.tap().catch(() => undefined);
  },

  typeText: async (testID, text) => (await findControl(testID)).replaceText(text),

  readTexts: async (testID) => {
    // getAttributes rejects when nothing matches.
    const result = await element(by.id(testID))
      .getAttributes()
      .catch(() => ({ elements: [] }));
    return (result.elements ?? [result])
      .sort((first, second) => first.frame.y - second.frame.y)
      .map((attributes) => attributes.text ?? attributes.label);
  },

  swipeLeft: async (testID) => (await findControl(testID)).swipe('left', 'slow', 0.5),

  relaunchApp: async () => {
    await device.terminateApp();
    await device.launchApp({ newInstance: true });
  },

  // Detox has no airplane mode. A simulator uses the host's network, so the host must be offline.
  goOffline: async () =>
    assert(process.env.HOST_OFFLINE, 'Disconnect the host and set HOST_OFFLINE=1'),
};
