import { Lexer, type MarkedToken, type Token } from 'marked';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';

function renderTokens(tokens: readonly Token[]): ReactNode {
  // Token also covers extensions, and none is installed.
  return (tokens as MarkedToken[]).map(renderToken);
}

function renderToken(token: MarkedToken, index: number): ReactNode {
  switch (token.type) {
    case 'heading':
      return (
        <Text key={index} preset="heading" role="heading" style={styles.heading}>
          {token.text}
        </Text>
      );
    case 'paragraph':
      return <Text key={index}>{renderTokens(token.tokens)}</Text>;
    case 'list':
      return renderTokens(token.items);
    case 'list_item':
      return (
        <View key={index} style={styles.item}>
          <Text aria-hidden>•</Text>
          <Text style={styles.itemText}>{renderTokens(token.tokens)}</Text>
        </View>
      );
    case 'strong':
      return (
        <Text key={index} preset="strong">
          {token.text}
        </Text>
      );
    case 'text':
      return token.tokens ? renderTokens(token.tokens) : token.text;
    case 'space':
      return null;
    default:
      return <Text key={index}>{token.raw}</Text>;
  }
}

/** Renders headings, paragraphs, bullet lists and bold text. Other syntax is shown as written. */
export function Markdown({ source }: Readonly<{ source: string }>): ReactNode {
  return renderTokens(Lexer.lex(source, { gfm: false }));
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACE.m },
  item: { flexDirection: 'row', gap: SPACE.s },
  itemText: { flex: 1 },
});
