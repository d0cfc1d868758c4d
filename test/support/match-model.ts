// An independent statement of the rules for the model-based test. It keeps running state and
// undoes by snapshot, whereas the app recomputes everything from the entries.

const IMPOSSIBLE_TOTALS = [163, 166, 169, 172, 173, 175, 176, 178, 179];
const SCORES_WITHOUT_DOUBLE_FINISH = [159, 162, 163, 165, 166, 168, 169];

const getOtherPlayer = (player) => 3 - player;

export function createModel({ gameType, names, target, scoring, starter }) {
  return {
    gameType,
    names,
    scoring,
    target,
    /** The tied scores at which the target was raised. */
    raisedTies: [],
    scores: { 1: 0, 2: 0 },
    points: [],
    remaining: { 1: scoring.startScore, 2: scoring.startScore },
    thrower: starter,
    legStarter: starter,
    /** The state before the last visit or round. */
    undoState: null,
  };
}

export function getModelWinner({ scores, target }) {
  return [1, 2].find((player) => scores[player] >= target) ?? null;
}

function setScore(model, player, score) {
  return { ...model, scores: { ...model.scores, [player]: score } };
}

function removePoint(model, player) {
  if (!player || model.scores[player] === 0) return model;
  const next = setScore(model, player, model.scores[player] - 1);
  const raisedTies = model.raisedTies.filter((tie) => next.scores[player] >= tie);
  return {
    ...next,
    points: model.points.toSpliced(model.points.lastIndexOf(player), 1),
    raisedTies,
    target: model.target - (model.raisedTies.length - raisedTies.length),
  };
}

function saveUndoState(model) {
  const { scores, remaining, thrower, legStarter, undoState } = model;
  return { ...model, undoState: { scores, remaining, thrower, legStarter, undoState } };
}

function addVisit(model, entry) {
  const { thrower, scoring } = model;
  const passed = { ...saveUndoState(model), thrower: getOtherPlayer(thrower) };
  if (entry === 'bust') return passed;
  if (entry.total > 180 || IMPOSSIBLE_TOTALS.includes(entry.total)) return model;

  const left = model.remaining[thrower] - entry.total;
  const hasDoubleFinish = entry.total <= 170 && !SCORES_WITHOUT_DOUBLE_FINISH.includes(entry.total);
  const breaksDoubleOut = left === 1 || (left === 0 && !hasDoubleFinish);
  if (left < 0 || (scoring.doubleOut && breaksDoubleOut)) return passed;
  if (left > 0) return { ...passed, remaining: { ...model.remaining, [thrower]: left } };

  const legStarter = getOtherPlayer(model.legStarter);
  return {
    ...setScore(passed, thrower, model.scores[thrower] + 1),
    remaining: { 1: scoring.startScore, 2: scoring.startScore },
    thrower: legStarter,
    legStarter,
  };
}

function addRound(model, bags) {
  if (bags[1].in + bags[1].on > 4 || bags[2].in + bags[2].on > 4) return model;
  const net = 3 * (bags[1].in - bags[2].in) + bags[1].on - bags[2].on;
  if (net === 0) return saveUndoState(model);
  const scorer = net > 0 ? 1 : 2;
  const total = model.scores[scorer] + Math.abs(net);
  const score = total > model.target ? (model.scoring.dropScore ?? total) : total;
  return { ...setScore(saveUndoState(model), scorer, score), thrower: scorer };
}

function raiseTarget(model) {
  const tie = model.target - 1;
  if (model.gameType !== 'table_tennis' || model.scores[1] < tie || model.scores[2] < tie)
    return null;
  return { ...model, target: model.target + 1, raisedTies: [...model.raisedTies, tie] };
}

function getPeakScore({ scores, undoState }) {
  return Math.max(scores[1], scores[2], undoState ? getPeakScore(undoState) : 0);
}

function editMatch(model, { names, target }) {
  if (target <= Math.max(getPeakScore(model), model.scoring.dropScore ?? 0)) return model;
  if (target === model.target) return { ...model, names };
  const raised = target === model.target + 1 ? raiseTarget(model) : null;
  return raised ? { ...raised, names } : { ...model, names, target, raisedTies: [] };
}

function undoEntry(model, player) {
  return model.scoring.kind === 'taps'
    ? removePoint(model, player)
    : { ...model, ...model.undoState };
}

export function applyToModel(model, command) {
  const { player } = command;
  const winner = getModelWinner(model);
  if (command.type === 'RAISE_TARGET') return raiseTarget(model) ?? model;
  if (winner) return command.type === 'UNDO_WIN' ? undoEntry(model, winner) : model;

  switch (command.type) {
    case 'SCORE':
      return {
        ...setScore(model, player, model.scores[player] + 1),
        points: [...model.points, player],
      };
    case 'UNSCORE':
      return removePoint(model, player);
    case 'ADD_VISIT':
      return addVisit(model, command.entry);
    case 'ADD_ROUND':
      return addRound(model, command.bags);
    case 'UNDO':
      return undoEntry(model, model.points.at(-1));
    case 'EDIT':
      return editMatch(model, command);
    default:
      return model;
  }
}
