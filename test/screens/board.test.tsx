import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import {
  advanceTime,
  expectAbsent,
  expectText,
  renderBoard,
  tapControls,
  typeText,
} from '../support/app';
import { createTieScript } from '../support/matches';

const FAILURE_MESSAGE = "Couldn't record that point — try again";

describe('haptics', () => {
  test('fire once for each accepted tap', async () => {
    const device = await renderBoard();
    await tapControls('plus-1', 'digits-1', 'minus-1');
    expect(device.hapticCount).toBe(3);
  });

  test('stay off when turned off in Settings', async () => {
    const device = await renderBoard();
    await tapControls('back', 'open-settings', 'setting-haptics', 'back', 'resume-match', 'plus-1');
    expectText('score-1', '1');
    expect(device.hapticCount).toBe(0);
  });
});

test('−1 at 0 stores no event and gives no haptic', async () => {
  const device = await renderBoard();
  await tapControls('minus-2');
  expect([device.dumpTables().score_event, device.hapticCount]).toEqual([[], 0]);
});

describe('the screen stays awake', () => {
  test('only while the board is on top', async () => {
    const device = await renderBoard();
    const states = [device.isScreenAwake];
    for (const testID of ['board-rules', 'back', 'back']) {
      await tapControls(testID);
      states.push(device.isScreenAwake);
    }
    expect(states).toEqual([true, false, true, false]);
  });

  test('unless that is turned off in Settings', async () => {
    const device = await renderBoard();
    await tapControls('back', 'open-settings', 'setting-keep-awake', 'back', 'resume-match');
    expect(device.isScreenAwake).toBe(false);
  });
});

describe('with slow writes', () => {
  test('a burst shows at once and is stored in order', async () => {
    const device = await renderBoard();
    const resumeStatements = device.pauseStatements();
    await tapControls('plus-1', 'plus-2', 'minus-1', 'plus-2');
    expectText('score-2', '2');
    expect(device.dumpTables().score_event).toEqual([]);

    resumeStatements();
    await advanceTime();
    expect(device.dumpTables().score_event.map(({ player, delta }) => player * delta)).toEqual([
      1, 2, -1, 2,
    ]);
  });

  test('the board locks on the shown win, and the sheet waits for the stored win', async () => {
    const device = await renderBoard('', { target: 1 });
    const resumeStatements = device.pauseStatements();
    await tapControls('plus-1');
    expect(screen.getByTestId('plus-2')).toBeDisabled();
    expectAbsent('win-title');

    resumeStatements();
    expect(await screen.findByTestId('win-title')).toHaveTextContent('Sam wins');
  });
});

describe('a failed write', () => {
  test('rolls the score back and shows the toast', async () => {
    const device = await renderBoard('11');
    device.failNextCommit();
    await tapControls('plus-1');
    expectText('score-1', '2');
    expectText('toast', FAILURE_MESSAGE);
  });

  test('drops the taps queued behind it, so that a waiting −1 takes no real point', async () => {
    const device = await renderBoard('11');
    device.failNextCommit();
    const resumeStatements = device.pauseStatements();
    await tapControls('plus-1', 'minus-1', 'plus-2');
    resumeStatements();
    await advanceTime();
    expectText('score-1', '2');
    expectText('score-2', '0');
  });

  test('of the winning point opens no sheet', async () => {
    const device = await renderBoard('', { target: 1 });
    device.failNextCommit();
    await tapControls('plus-1');
    expectAbsent('win-title');
    expect(screen.getByTestId('plus-1')).toBeEnabled();
  });
});

test('a burst shows its running sum for a moment', async () => {
  await renderBoard();
  await tapControls('plus-1', 'plus-1', 'plus-1');
  const findBadge = () => screen.queryByTestId('burst-1', { includeHiddenElements: true });
  expect(findBadge()).toHaveTextContent('+3');
  await advanceTime(1500);
  expect(findBadge()).not.toBeOnTheScreen();
});

test('the deuce offer raises the target', async () => {
  await renderBoard(createTieScript(10));
  expectText('raise-target', 'Deuce: play to 12');
  await tapControls('raise-target');
  expectText('subtitle', 'First to 12');
});

test('an edited target must stay above both scores', async () => {
  await renderBoard('1111');
  await tapControls('board-menu', 'edit-match');
  await typeText('target', '4');
  expectText('target-error', /5 or more/);
  expect(screen.getByTestId('confirm')).toBeDisabled();
});

test('swapping sides reverses the halves', async () => {
  await renderBoard();
  await tapControls('board-menu', 'swap-sides');
  expect(screen.getAllByTestId(/^player-/).map((name) => name.props.children)).toEqual([
    'Jo',
    'Sam',
  ]);
});

test('abandoning deletes the match after a question', async () => {
  const device = await renderBoard('12');
  await tapControls('board-menu', 'abandon-match', 'confirm');
  expect(screen.getByTestId('new-match')).toBeOnTheScreen();
  expect(device.dumpTables().match).toEqual([]);
});

describe('a screen reader', () => {
  test('can add a point', async () => {
    await renderBoard();
    fireEvent(screen.getByRole('button', { name: 'Add a point for Sam' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });
    await advanceTime();
    expectText('score-1', '1');
  });

  test('hears the score, match point and the server', async () => {
    await renderBoard('1', { target: 3 });
    await tapControls('plus-1');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Sam 2, Jo 0. Match point. Jo to serve',
    );
  });
});
