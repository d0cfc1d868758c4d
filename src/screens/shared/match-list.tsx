import type { ReactNode } from 'react';

import type { MatchSummary } from '@/domain/history';

import { MatchRow } from './match-row';
import { PagedList, type PagedListProps } from './paged-list';

type Props = Omit<PagedListProps<MatchSummary>, 'getKey' | 'renderRow'>;

function getMatchId(match: MatchSummary): string {
  return match.id;
}

function renderMatchRow(match: MatchSummary): ReactNode {
  return <MatchRow match={match} />;
}

export function MatchList(props: Props): ReactNode {
  return <PagedList {...props} getKey={getMatchId} renderRow={renderMatchRow} />;
}
