import { err, ok, type Result } from 'neverthrow';

import { GAMES, type GameId } from './games/catalog';
import type { Scoring } from './match';
import { parseNames, type NameError } from './names';
import type { ByPlayer, Player } from './player';
import { DEFAULT_GAME_OPTIONS, type BestOf, type GameOptions, type MatchSetup } from './setup';
import { MAX_TARGET, parseDropScore, parseTarget } from './target';

const DEFAULT_DROP_SCORE = 15;

export type ScoringChoice = 'simple' | 501 | 301 | 'rounds';

type OptionFields = Readonly<{
  scoringChoice: ScoringChoice;
  doubleOut: boolean;
  hasDropRule: boolean;
  dropScore: string;
  bestOf: BestOf;
}>;

/** Setup's unvalidated input. */
export type SetupForm = OptionFields &
  Readonly<{
    gameType: GameId;
    names: ByPlayer<string>;
    target: string;
    isTargetEdited: boolean;
    starter: Player;
  }>;

export type SetupErrors = Readonly<{ names?: NameError; target?: string; dropScore?: string }>;

function getOptionFields({ scoring, bestOf }: GameOptions): OptionFields {
  const fields: OptionFields = {
    scoringChoice: 'simple',
    doubleOut: true,
    hasDropRule: false,
    dropScore: String(DEFAULT_DROP_SCORE),
    bestOf,
  };
  switch (scoring.kind) {
    case 'taps':
      return fields;
    case 'visits':
      return { ...fields, scoringChoice: scoring.startScore, doubleOut: scoring.doubleOut };
    case 'rounds':
      return {
        ...fields,
        scoringChoice: 'rounds',
        hasDropRule: scoring.dropScore !== null,
        dropScore: String(scoring.dropScore ?? DEFAULT_DROP_SCORE),
      };
  }
}

export function createFormFromSetup(setup: MatchSetup): SetupForm {
  return {
    ...getOptionFields(setup),
    gameType: setup.gameType,
    names: setup.names,
    target: String(setup.target),
    isTargetEdited: false,
    starter: setup.starter,
  };
}

export function createBlankForm(gameType: GameId, options = DEFAULT_GAME_OPTIONS): SetupForm {
  const target = GAMES[gameType].defaultTarget;
  return createFormFromSetup({ ...options, gameType, names: { 1: '', 2: '' }, target, starter: 1 });
}

/** Switches the form to `gameType`. The target resets unless the user has edited it. */
export function selectGame(
  form: SetupForm,
  gameType: GameId,
  options = DEFAULT_GAME_OPTIONS,
): SetupForm {
  if (gameType === form.gameType) return form;
  const target = form.isTargetEdited ? form.target : String(GAMES[gameType].defaultTarget);
  return { ...form, ...getOptionFields(options), gameType, target };
}

function getScoring({ scoringChoice, doubleOut }: SetupForm, dropScore: number | null): Scoring {
  if (scoringChoice === 'simple') return { kind: 'taps' };
  if (scoringChoice === 'rounds') return { kind: 'rounds', dropScore };
  return { kind: 'visits', startScore: scoringChoice, doubleOut };
}

export function getFieldError<E>(result: Result<unknown, E>): E | undefined {
  return result.isErr() ? result.error : undefined;
}

export function parseSetupForm(form: SetupForm): Result<MatchSetup, SetupErrors> {
  const names = parseNames(form.names);
  const target = parseTarget(form.target);
  const dropScore =
    form.scoringChoice === 'rounds' && form.hasDropRule
      ? parseDropScore(form.dropScore, target.unwrapOr(MAX_TARGET))
      : ok(null);

  if (names.isErr() || target.isErr() || dropScore.isErr()) {
    return err({
      names: getFieldError(names),
      target: getFieldError(target),
      dropScore: getFieldError(dropScore),
    });
  }
  return ok({
    gameType: form.gameType,
    names: names.value,
    target: target.value,
    starter: form.starter,
    scoring: getScoring(form, dropScore.value),
    bestOf: form.bestOf,
  });
}
