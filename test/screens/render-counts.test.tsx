import { screen } from 'expo-router/testing-library';

import { renderBoard, tapControls } from '../support/app';
import { CORNHOLE_ROUNDS, DARTS_501 } from '../support/matches';

/** Lists the testIDs of the views that tapping `testID` renders. A render creates new props. */
async function listRenderedViews(testID) {
  const listViewProps = () =>
    screen.getAllByTestId(/./, { includeHiddenElements: true }).map((view) => view.props);
  const propsBefore = listViewProps();
  await tapControls(testID);
  return listViewProps()
    .filter((props) => !propsBefore.includes(props))
    .map((props) => props.testID);
}

test("+1 renders only that player's digits", async () => {
  await renderBoard('12');
  expect(await listRenderedViews('plus-1')).toEqual(['digits-1', 'score-1', 'burst-1']);
});

test('a darts digit renders only the typed total', async () => {
  await renderBoard('', DARTS_501);
  await tapControls('key-6');
  expect(await listRenderedViews('key-0')).toEqual(['visit-total']);
});

test("a bag count renders only that player's picker and the confirm button", async () => {
  await renderBoard('', CORNHOLE_ROUNDS);
  const rendered = await listRenderedViews('in-1-2');
  expect(rendered.filter((testID) => !/^(in|on)-1-/.test(testID))).toEqual(['round-enter']);
});
