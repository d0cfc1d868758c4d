import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { getLeader, type ByPlayer, type Player } from '@/domain/player';

import { isolateName } from './format';

type Props = Readonly<{ names: ByPlayer<string>; scores: ByPlayer<number> }>;

/** Inline text such as "Sam 11 – 7 Jo", with the leading side in bold. */
export function Scoreline({ names, scores }: Props): ReactNode {
  const renderSide = (player: Player, text: string): ReactNode =>
    player === getLeader(scores) ? <Text style={styles.leader}>{text}</Text> : text;
  return (
    <>
      {renderSide(1, `${isolateName(names[1])} ${scores[1]}`)}
      {' – '}
      {renderSide(2, `${scores[2]} ${isolateName(names[2])}`)}
    </>
  );
}

const styles = StyleSheet.create({ leader: { fontWeight: '700' } });
