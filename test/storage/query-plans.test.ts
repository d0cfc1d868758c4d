import { getPairing } from '@/domain/rivalry';
import { listHistory } from '@/storage/history';
import { loadLatestSavedMatch, loadSavedMatch, loadUnfinishedMatch } from '@/storage/match-reads';
import { listRecentNames } from '@/storage/player-names';
import {
  countPairWins,
  listRivalries,
  loadRivalryRecord,
  loadRivalryTotals,
} from '@/storage/rivalries';
import { countGamesWon, listOpenSeries } from '@/storage/series';

import { playMatch } from '../support/matches';
import { openTestStore, runQuery } from '../support/store';

const CURSOR = playMatch('1 save', { target: 1 });
const { names } = CURSOR;

/** Returns the plans of all the statements that a storage function runs. */
async function explainQuery(query, args) {
  const store = await openTestStore();
  const steps = [];
  store.device.interceptStatement = ({ source, params, execute }) => {
    steps.push(...store.device.selectRows(`EXPLAIN QUERY PLAN ${source}`, params));
    return execute();
  };
  await runQuery(store, query, ...args);
  return steps.map((step) => step.detail).join('\n');
}

const ORDERED_QUERIES = [
  ['History', 'match_by_end (status=?)', listHistory, [{}, 40]],
  ['a later page', 'match_by_end (status=? AND (endedAt', listHistory, [{}, 40, CURSOR]],
  [
    'one game',
    'match_by_game (status=? AND gameType=?',
    listHistory,
    [{ gameType: 'darts' }, 40, CURSOR],
  ],
  [
    "a pair's matches",
    'match_by_pair (status=? AND lowKey=?',
    listHistory,
    [{ pair: getPairing(names) }, 40, CURSOR],
  ],
  ['recent names', 'match_by_end', listRecentNames, []],
];

const OTHER_QUERIES = [
  ['the unfinished match', '(status=?)', loadUnfinishedMatch, []],
  ['the latest match', 'match_by_end', loadLatestSavedMatch, []],
  ['one match', 'sqlite_autoindex_match_1 (id=?)', loadSavedMatch, ['id']],
  ['open series', 'series_open', listOpenSeries, []],
  ['games won', 'COVERING INDEX match_by_series', countGamesWon, ['id']],
  ['Rivalries', 'COVERING INDEX match_by_pair', listRivalries, [40]],
  ["a pair's wins", 'COVERING INDEX match_by_pair (status=? AND lowKey=?', countPairWins, [names]],
  [
    "a pair's record",
    'COVERING INDEX match_by_pair (status=? AND lowKey=?',
    loadRivalryRecord,
    [names],
  ],
  ["a pair's averages", 'visit USING PRIMARY KEY (matchId=?)', loadRivalryTotals, [names]],
];

test.each([...ORDERED_QUERIES, ...OTHER_QUERIES])(
  'the query for %s uses %s',
  async (_name, index, query, args) => {
    const plan = await explainQuery(query, args);
    expect(plan).toContain(index);
    expect(plan).not.toMatch(/SCAN (match|game|series|score_event|visit|round)\b/);
  },
);

test.each(ORDERED_QUERIES)(
  'the query for %s needs no sorting',
  async (_name, _index, query, args) => {
    expect(await explainQuery(query, args)).not.toContain('TEMP B-TREE');
  },
);
