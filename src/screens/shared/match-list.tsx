import type { ReactElement, ReactNode } from 'react';

import type { HistoryFilter, MatchSummary } from '@/domain/history';
import { useHistory } from '@/state/queries';

import { MatchRow } from './match-row';
import { PagedList } from './paged-list';

type Props = Readonly<{ filter: HistoryFilter; header?: ReactElement; emptyState: ReactNode }>;

function getMatchId(match: MatchSummary): string {
  return match.id;
}

function renderMatchRow(match: MatchSummary): ReactNode {
  return <MatchRow match={match} />;
}

export function MatchList({ filter, ...props }: Props): ReactNode {
  return (
    <PagedList
      {...props}
      query={useHistory(filter)}
      getKey={getMatchId}
      renderRow={renderMatchRow}
      scrollResetKey={JSON.stringify(filter)}
    />
  );
}
