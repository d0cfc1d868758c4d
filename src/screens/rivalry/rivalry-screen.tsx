import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { ByPlayer } from '@/domain/player';
import { getPairing } from '@/domain/rivalry';
import { getRematchSetup } from '@/domain/setup';
import { useHistory, useMatchSummary, useRivalryRecord } from '@/state/queries';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';

import { RenameDialog } from './rename-dialog';
import { RivalryOverview } from './rivalry-overview';
import { MatchList } from '../shared/match-list';
import { LoadFailure, MatchQueryFallback, NewMatchButton } from '../shared/notices';
import { useStartMatch } from '../shared/use-start-match';

function Rivalry({ names }: Readonly<{ names: ByPlayer<string> }>): ReactNode {
  const query = useRivalryRecord(names);
  const matchesQuery = useHistory({ pair: getPairing(names) });
  const { requestStart, discardDialog } = useStartMatch();
  const [isRenaming, setIsRenaming] = useState(false);
  const latestMatch = query.data?.latestMatch;

  const emptyState = (
    <Notice icon="trophy" title="These two have no saved matches">
      <NewMatchButton testID="empty-new-match" />
    </Notice>
  );

  return (
    <Screen
      title="Head to head"
      isScrollable={false}
      actions={
        latestMatch && (
          <IconButton
            icon="edit"
            label="Rename a player"
            onPress={() => setIsRenaming(true)}
            testID="rename-player"
          />
        )
      }
      footer={
        latestMatch && (
          <Button
            label="Play again"
            onPress={() => requestStart(getRematchSetup(latestMatch))}
            testID="rivalry-play-again"
          />
        )
      }
    >
      {query.isError && <LoadFailure query={query} />}
      {query.data && (
        <MatchList
          query={matchesQuery}
          header={<RivalryOverview names={names} record={query.data} />}
          emptyState={emptyState}
        />
      )}
      {isRenaming && <RenameDialog names={names} onClose={() => setIsRenaming(false)} />}
      {discardDialog}
    </Screen>
  );
}

/** The route carries the id of one of the pair's matches, which keeps names out of URLs. */
export function RivalryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMatchSummary(id);

  // The names outlive that match, which can be deleted from this screen.
  const [names, setNames] = useState(query.data?.names);
  if (query.data && query.data.names !== names) setNames(query.data.names);

  return names ? <Rivalry names={names} /> : <MatchQueryFallback query={query} />;
}
