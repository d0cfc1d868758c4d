import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAME_IDS, GAMES, parseGameId } from '@/domain/games/catalog';
import { Choice } from '@/ui/choice';
import { Screen } from '@/ui/screen';
import { ScrollArea } from '@/ui/scroll-area';
import { SPACE } from '@/ui/theme';

import { Markdown } from './markdown';

const TABS = GAME_IDS.map((id) => ({ value: id, label: GAMES[id].label, testID: `tab-${id}` }));

export function RulesScreen(): ReactNode {
  const { game } = useLocalSearchParams<{ game?: string }>();
  const [gameType, setGameType] = useState(parseGameId(game) ?? GAME_IDS[0]);
  return (
    <Screen title="Rules" isScrollable={false}>
      <Choice label="Game" role="tab" options={TABS} value={gameType} onChange={setGameType} />
      <ScrollArea key={gameType} style={styles.content}>
        <View style={styles.text} testID={`rules-${gameType}`}>
          <Markdown source={GAMES[gameType].rulesMarkdown} />
        </View>
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACE.xl }, text: { gap: SPACE.s } });
