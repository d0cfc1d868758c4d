import { useState, type ReactNode } from 'react';

import { GAME_IDS, GAMES, type GameId } from '@/domain/games/catalog';
import { useHistory } from '@/state/queries';
import { Choice, type Option } from '@/ui/choice';
import { Input } from '@/ui/field';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';

import { MatchList } from '../shared/match-list';
import { NewMatchButton } from '../shared/notices';

const FILTER_OPTIONS: Option<GameId | undefined>[] = [
  { value: undefined, label: 'All', testID: 'filter-all' },
  ...GAME_IDS.map((id) => ({ value: id, label: GAMES[id].label, testID: `filter-${id}` })),
];

function EmptyHistory({
  gameType,
  search,
}: Readonly<{ gameType?: GameId; search: string }>): ReactNode {
  const matches = gameType ? `${GAMES[gameType].label.toLowerCase()} matches` : 'matches';
  const icon = gameType ?? 'history';
  if (search !== '') {
    return (
      <Notice
        icon={icon}
        title={`No ${matches} with “${search}”`}
        message="Try part of a player's name."
      />
    );
  }
  return (
    <Notice icon={icon} title={gameType ? `No ${matches} yet` : 'No saved matches yet'}>
      <NewMatchButton testID="empty-new-match" />
    </Notice>
  );
}

export function HistoryScreen(): ReactNode {
  const [gameType, setGameType] = useState<GameId>();
  const [search, setSearch] = useState('');
  const filter = { gameType, search: search.trim() };

  return (
    <Screen title="History" isScrollable={false}>
      <Input
        label="Search by player"
        placeholder="Search by player"
        value={search}
        onChangeText={setSearch}
        inputMode="search"
        autoCapitalize="none"
        clearButtonMode="always"
        testID="history-search"
      />
      <Choice
        label="Game"
        appearance="chips"
        options={FILTER_OPTIONS}
        value={gameType}
        onChange={setGameType}
      />
      <MatchList
        query={useHistory(filter)}
        scrollResetKey={JSON.stringify(filter)}
        emptyState={<EmptyHistory {...filter} />}
      />
    </Screen>
  );
}
