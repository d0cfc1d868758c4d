import { isSameName, parseNames } from '@/domain/names';
import { getNextGameSetup, getRematchSetup } from '@/domain/setup';
import {
  createBlankForm,
  createFormFromSetup,
  parseSetupForm,
  selectGame,
} from '@/domain/setup-form';
import { parseTarget } from '@/domain/target';

import {
  CORNHOLE_HOUSE_RULE,
  createSetup,
  createTieScript,
  DARTS_501,
  NINE_DART_LEG,
  playMatch,
} from '../support/matches';

describe('names', () => {
  test.each([
    ['Sam', ' sam '],
    ['ÉVA', 'éva'],
    ['Zoë', 'Zoe\u0308'],
    ['ДИМА', 'дима'],
    ['ΝΙΚΟΣ', 'νικος'],
    ['İpek', 'ipek'],
    ['Ｊｏ', 'jo'],
    ['', 'player 1'],
    ['\u200B', 'Player 1'],
    ['Mary  Ann', 'Mary Ann'],
    ['O’Neil', "o'neil"],
  ])('"%s" and "%s" are refused as the same', (first, second) => {
    expect(parseNames({ 1: first, 2: second }).error.message).toMatch(/different names/);
  });

  test('an accent makes a different name', () => {
    expect(isSameName('Eva', 'Éva')).toBe(false);
  });

  test('are trimmed, and a blank one falls back', () => {
    expect(parseNames({ 1: ' Sam ', 2: '  ' }).value).toEqual({ 1: 'Sam', 2: 'Player 2' });
  });

  test.each(['W', '🇬🇧', '👨‍👩‍👧', 'e\u0301'])('"%s" counts as one of 20 characters', (character) => {
    const isValid = (count) => parseNames({ 1: character.repeat(count), 2: 'Jo' }).isOk();
    expect([isValid(20), isValid(21)]).toEqual([true, false]);
  });
});

describe('the target', () => {
  test.each(['', '0', '1000', '1.5', '1e2', 'abc', '-1', '0x10', '1 1', '2²'])(
    '"%s" is refused',
    (text) => {
      expect(parseTarget(text).error).toBe('The target must be a whole number from 1 to 999.');
    },
  );

  test.each([
    ['1', 1],
    [' 21 ', 21],
    ['007', 7],
    ['２１', 21],
    ['999', 999],
  ])('"%s" is %i', (text, expected) => {
    expect(parseTarget(text).value).toBe(expected);
  });
});

describe('the form', () => {
  test('keeps an edited target when the game changes', () => {
    const form = { ...createBlankForm('table_tennis'), target: '7', isTargetEdited: true };
    expect(selectGame(form, 'darts').target).toBe('7');
  });

  test("resets a rematch's target when the game changes", () => {
    expect(selectGame(createFormFromSetup(createSetup({ target: 7 })), 'darts').target).toBe('3');
  });

  test.each([{ bestOf: 5 }, DARTS_501, CORNHOLE_HOUSE_RULE])(
    'carries the options %j',
    (options) => {
      const setup = createSetup(options);
      expect(parseSetupForm(createFormFromSetup(setup)).value).toEqual(setup);
    },
  );

  test('refuses a drop score that is not below the target', () => {
    const form = createFormFromSetup(createSetup({ ...CORNHOLE_HOUSE_RULE, target: 15 }));
    expect(parseSetupForm(form).error.dropScore).toMatch(/from 0 to 14/);
  });
});

describe('playing again', () => {
  test('uses the starting target', () => {
    expect(getRematchSetup(playMatch(`${createTieScript(10)} raise 11`)).target).toBe(11);
  });

  test("alternates from the first leg's starter", () => {
    expect(
      getRematchSetup(playMatch(`${NINE_DART_LEG} switch ${NINE_DART_LEG}`, DARTS_501)).starter,
    ).toBe(2);
  });

  test.each([
    ['table_tennis', true],
    ['cornhole', false],
  ])('in a %s series sets sidesSwapped to %s', (gameType, expected) => {
    expect(getNextGameSetup(playMatch('', { gameType, bestOf: 3 })).sidesSwapped).toBe(expected);
  });
});
