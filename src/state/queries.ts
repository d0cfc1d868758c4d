import type { HistoryFilter, MatchSummary } from '@/domain/history';
import type { FinishedMatch, Match, Series } from '@/domain/match';
import type { ByPlayer } from '@/domain/player';
import type { RivalryRecord, RivalrySummary, RivalryTotals } from '@/domain/rivalry';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { listHistory, loadSummary } from '@/storage/history';
import { loadLatestSavedMatch, loadSavedMatch } from '@/storage/match-reads';
import { listRecentNames } from '@/storage/player-names';
import {
  countPairWins,
  listRivalries,
  loadRivalryRecord,
  loadRivalryTotals,
} from '@/storage/rivalries';
import { countGamesWon, listOpenSeries, type OpenSeries } from '@/storage/series';
import { loadSettings } from '@/storage/settings';

import { SETTINGS_QUERY_KEY } from './store';
import { useDatabaseQuery, usePagedQuery, type PagedQuery, type Query } from './use-database-query';

export type { OpenSeries };

export function useSettings(): Settings {
  return useDatabaseQuery(SETTINGS_QUERY_KEY, loadSettings).data ?? DEFAULT_SETTINGS;
}

export function useRecentPlay(): Query<{ latestMatch: Match | null; openSeries: OpenSeries[] }> {
  return useDatabaseQuery(['recentPlay'], async (sql) => {
    const [latestMatch, openSeries] = await Promise.all([
      loadLatestSavedMatch(sql),
      listOpenSeries(sql),
    ]);
    return { latestMatch, openSeries };
  });
}

export function useRecentNames(): readonly string[] {
  return useDatabaseQuery(['recentNames'], listRecentNames).data ?? [];
}

/** Counts the saved games of `series`. Null without a series, and while loading. */
export function useGamesWon(series: Series | null): ByPlayer<number> | null {
  const { data } = useDatabaseQuery(['gamesWon', series?.id], async (sql) =>
    series ? countGamesWon(sql, series.id) : null,
  );
  return data ?? null;
}

/** Counts the pair's saved wins. Null without `names`, and while loading. */
export function usePairWins(names: ByPlayer<string> | null): ByPlayer<number> | null {
  const { data } = useDatabaseQuery(['pairWins', names], async (sql) =>
    names ? countPairWins(sql, names) : null,
  );
  return data ?? null;
}

export function useHistory(filter: HistoryFilter): PagedQuery<MatchSummary> {
  return usePagedQuery<MatchSummary>(['history', filter], (sql, limit, after) =>
    listHistory(sql, filter, limit, after),
  );
}

export function useSavedMatch(id: string): Query<FinishedMatch | null> {
  return useDatabaseQuery(['savedMatch', id], (sql) => loadSavedMatch(sql, id));
}

export function useMatchSummary(id: string): Query<MatchSummary | null> {
  return useDatabaseQuery(['matchSummary', id], (sql) => loadSummary(sql, id));
}

export function useRivalries(): PagedQuery<RivalrySummary> {
  return usePagedQuery(['rivalries'], listRivalries);
}

export function useRivalryRecord(names: ByPlayer<string>): Query<RivalryRecord> {
  return useDatabaseQuery(['rivalryRecord', names], (sql) => loadRivalryRecord(sql, names));
}

export function useRivalryTotals(names: ByPlayer<string>): RivalryTotals | undefined {
  return useDatabaseQuery(['rivalryTotals', names], (sql) => loadRivalryTotals(sql, names)).data;
}
