import { act, renderRouter, screen, userEvent, waitFor } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Root } from '@/root';

import { FakeDevice } from './fake-device';
import { openTestStore, playStoredMatch } from './store';

const NOTCHED_PHONE = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const GESTURE_TEST_ID_PATTERN = /^(plus|minus|digits|key|total|finish|undo|round-enter|row-delete)/;

export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp(device = new FakeDevice(), initialUrl = '/') {
  // Loads SQLite before renderRouter installs fake timers.
  await device.openConnection();
  renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <SafeAreaProvider initialMetrics={NOTCHED_PHONE}>
        <Root device={device}>{children}</Root>
      </SafeAreaProvider>
    ),
  });
  await advanceTime();
  await advanceTime();
  return device;
}

/** Renders the board of a stored match in which `script` has been played. */
export async function renderBoard(script = '', setup = {}) {
  const store = await openTestStore();
  await playStoredMatch(store, script, setup);
  store.device.hapticCount = 0;
  await renderApp(store.device);
  await tapControls('resume-match');
  return store.device;
}

export function fireTap(testID: string) {
  fireGestureHandler(getByGestureTestId(testID));
}

/** Taps each control in turn, as soon as it is enabled. */
export async function tapControls(...testIDs: string[]) {
  for (const testID of testIDs) {
    await waitFor(() => expect(screen.getAllByTestId(testID)[0]).toBeEnabled());
    if (GESTURE_TEST_ID_PATTERN.test(testID)) act(() => fireTap(testID));
    else await userEvent.press(screen.getAllByTestId(testID)[0]);
    await advanceTime();
    await advanceTime();
  }
}

export async function typeText(testID: string, text: string) {
  await userEvent.paste(screen.getByTestId(testID), text);
  await advanceTime();
}

export function expectText(testID: string, expected: string | RegExp) {
  expect(screen.getByTestId(testID)).toHaveTextContent(expected);
}

export function expectAbsent(testID: string) {
  expect(screen.queryByTestId(testID)).not.toBeOnTheScreen();
}
