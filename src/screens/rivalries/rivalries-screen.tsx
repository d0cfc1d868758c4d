import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { RivalrySummary } from '@/domain/rivalry';
import { useRivalries } from '@/state/queries';
import { Notice } from '@/ui/notice';
import { LinkRow } from '@/ui/rows';
import { Screen } from '@/ui/screen';

import { formatMatchCount, joinDetails } from '../shared/format';
import { NewMatchButton } from '../shared/notices';
import { PagedList } from '../shared/paged-list';
import { Scoreline } from '../shared/scoreline';
import { useFormatDateTime } from '../shared/use-format-date-time';

function RivalryRow({ latestMatchId, lastPlayedAt, names, wins }: RivalrySummary): ReactNode {
  const formatDateTime = useFormatDateTime();
  return (
    <LinkRow
      title={<Scoreline names={names} scores={wins} />}
      caption={joinDetails(
        formatMatchCount(wins[1] + wins[2]),
        `Last played ${formatDateTime(lastPlayedAt)}`,
      )}
      onPress={() => router.navigate(`/rivalry/${latestMatchId}`)}
      testID="rivalry-row"
    />
  );
}

export function RivalriesScreen(): ReactNode {
  const emptyState = (
    <Notice
      icon="trophy"
      title="No rivalries yet"
      message="Save a match, and the record between its two players starts here."
    >
      <NewMatchButton testID="empty-new-match" />
    </Notice>
  );
  return (
    <Screen title="Rivalries" isScrollable={false}>
      <PagedList
        query={useRivalries()}
        getKey={(rivalry) => rivalry.latestMatchId}
        renderRow={(rivalry) => <RivalryRow {...rivalry} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
