import { act, screen } from 'expo-router/testing-library';

import {
  advanceTime,
  expectAbsent,
  expectText,
  fireTap,
  renderBoard,
  tapControls,
} from '../support/app';
import { CORNHOLE_HOUSE_RULE, CORNHOLE_ROUNDS, DARTS_501 } from '../support/matches';

const LEAVE_60 = 'v180 v0 v180 v0 v81 v0';

describe('the darts board', () => {
  test('subtracts a typed total and passes the throw', async () => {
    await renderBoard('', DARTS_501);
    await tapControls('key-8', 'key-1', 'key-enter');
    expectText('remaining-1', '420');
    expectText('average-1', '81.00');
    expectText('turn-2', 'Throw');
  });

  test('counts keys that arrive between two renders', async () => {
    await renderBoard('', DARTS_501);
    act(() => ['key-6', 'key-0', 'key-enter'].forEach(fireTap));
    await advanceTime();
    expectText('remaining-1', '441');
  });

  test('refuses an impossible total with the reason', async () => {
    await renderBoard('', DARTS_501);
    await tapControls('key-1', 'key-7', 'key-9', 'key-enter');
    expectText('visit-error', "Three darts can't make 179.");
    expectText('remaining-1', '501');
  });

  test("shows the thrower's checkout", async () => {
    await renderBoard(LEAVE_60, DARTS_501);
    expectText('checkout-hint', 'S20 D20');
  });

  test('offers only the possible dart counts for a finish', async () => {
    await renderBoard(LEAVE_60, DARTS_501);
    await tapControls('total-60');
    expect(screen.getAllByTestId(/^finish-/).map((key) => key.props.testID)).toEqual([
      'finish-2',
      'finish-3',
      'finish-missed',
    ]);
  });

  test('says who won a leg', async () => {
    await renderBoard(LEAVE_60, DARTS_501);
    await tapControls('total-60', 'finish-2');
    expectText('visit-prompt', 'Sam wins leg 1');
  });

  test('records a missed double as a bust', async () => {
    await renderBoard(LEAVE_60, DARTS_501);
    await tapControls('total-60', 'finish-missed');
    expectText('visits-1', '180 · 81 · Bust');
  });

  test('withdraws the finish question on Undo', async () => {
    await renderBoard(LEAVE_60, DARTS_501);
    await tapControls('total-60', 'undo');
    expectAbsent('finish-3');
  });
});

describe('the cornhole board', () => {
  test('shows the net before the round is confirmed', async () => {
    await renderBoard('', CORNHOLE_ROUNDS);
    await tapControls('in-1-2', 'on-1-1', 'in-2-1', 'on-2-1');
    expectText('round-enter', '7 – 4 · Sam scores 3');
    expectText('score-1', '0');
  });

  test('allows at most four bags a side', async () => {
    await renderBoard('', CORNHOLE_ROUNDS);
    await tapControls('in-1-3');
    expect(screen.getByTestId('on-1-1')).toBeEnabled();
    expect(screen.getByTestId('on-1-2')).toBeDisabled();
  });

  test('warns of a drop under the house rule', async () => {
    await renderBoard('r40:00', CORNHOLE_HOUSE_RULE);
    await tapControls('in-1-4');
    expectText('round-enter', '12 – 0 · Sam goes over, back to 15');
  });

  test('keeps the bags when the write fails', async () => {
    const device = await renderBoard('', CORNHOLE_ROUNDS);
    device.failNextCommit();
    await tapControls('in-1-2', 'round-enter');
    expectText('toast', "Couldn't record that round — try again");
    expectText('round-enter', '6 – 0 · Sam scores 6');
  });
});
