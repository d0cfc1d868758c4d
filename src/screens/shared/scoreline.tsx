import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { getLeader, type ByPlayer } from '@/domain/player';

import { isolateName } from './format';

type Props = Readonly<{ names: ByPlayer<string>; scores: ByPlayer<number> }>;

/** Inline text such as "Sam 11 – 7 Jo", with the leading side in bold. */
export function Scoreline({ names, scores }: Props): ReactNode {
  const leader = getLeader(scores);
  return (
    <>
      <Text style={leader === 1 && styles.leader}>{`${isolateName(names[1])} ${scores[1]}`}</Text>
      {' – '}
      <Text style={leader === 2 && styles.leader}>{`${scores[2]} ${isolateName(names[2])}`}</Text>
    </>
  );
}

const styles = StyleSheet.create({ leader: { fontWeight: '700' } });
