import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Query } from '@/state/use-database-query';
import { Button } from '@/ui/button';
import { goHome } from '@/ui/navigation';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';

export function NewMatchButton({ testID }: Readonly<{ testID: string }>): ReactNode {
  return <Button label="New match" onPress={() => router.navigate('/setup')} testID={testID} />;
}

export function LoadFailure({ query }: Readonly<{ query: Query<unknown> }>): ReactNode {
  return (
    <Notice icon="warning" title="Couldn't read your matches" message="Nothing has been changed.">
      <Button label="Retry" onPress={() => void query.refetch()} testID="retry" />
    </Notice>
  );
}

export function MissingScreen({ title }: Readonly<{ title: string }>): ReactNode {
  return (
    <Screen title="Scorekeeper">
      <Notice icon="warning" title={title}>
        <Button label="Go to Home" onPress={goHome} testID="go-home" />
      </Notice>
    </Screen>
  );
}

/** The screen for a match query that has no data: loading, failed, or no such match. */
export function MatchQueryFallback({ query }: Readonly<{ query: Query<unknown> }>): ReactNode {
  if (query.data === null) return <MissingScreen title="This match isn't here" />;
  return <Screen>{query.isError && <LoadFailure query={query} />}</Screen>;
}
