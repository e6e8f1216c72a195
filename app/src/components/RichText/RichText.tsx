import type { Token } from 'marked';
import { memo, useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import type { TextVariant, Tone } from '@/theme';
import { Text } from '../Text';
import { Inlines } from './Inlines';
import { nodesOf, parseMarkdown, type MarkdownNode } from './parseMarkdown';
import { useStyles } from './RichText.styles';

interface RichTextProps {
  text: string;
  /** More text is on its way. */
  streaming?: boolean;
  /** The text is a phrase, such as a quiz option, so "1990." or "- 5" starts no list. */
  inline?: boolean;
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
}

/** Draws Markdown. HTML stays text, and no image is loaded. */
export function RichText({ text }: RichTextProps) {
  const styles = useStyles();
  const blocks = useMemo(() => parseMarkdown(text), [text]);
  return (
    <View style={styles.blocks}>
      <Blocks tokens={blocks} />
    </View>
  );
}

function Blocks({ tokens }: { tokens: Token[] }) {
  return nodesOf(tokens).map((node, index) => <Block key={index} node={node} />);
}

const Block = memo(
  function Block({ node }: { node: MarkdownNode }) {
    const styles = useStyles();
    switch (node.type) {
      case 'paragraph':
      case 'text':
        return (
          <Text>
            <Inlines tokens={node.tokens} />
          </Text>
        );
      case 'heading':
        return (
          <Text role="heading" aria-level={3} variant={node.depth < 3 ? 'heading' : 'bodyStrong'}>
            <Inlines tokens={node.tokens} bold />
          </Text>
        );
      case 'list':
        return (
          <View role="list" style={styles.tight}>
            {node.items.map((item, index) => (
              <View key={index} role="listitem" style={styles.listItem}>
                <Text tone="muted" style={styles.listMarker}>
                  {node.ordered ? `${Number(node.start) + index}.` : '•'}
                </Text>
                <View style={styles.listBody}>
                  <Blocks tokens={item.tokens} />
                </View>
              </View>
            ))}
          </View>
        );
      case 'blockquote':
        return (
          <View style={styles.quote}>
            <Blocks tokens={node.tokens} />
          </View>
        );
      case 'table':
        return (
          <View role="table">
            {[node.header, ...node.rows].map((cells, row) => (
              <View key={row} role="row" style={[styles.tableRow, row > 0 && styles.tableLine]}>
                {cells.map((cell, column) => (
                  <Text
                    key={column}
                    role={cell.header ? 'columnheader' : 'cell'}
                    variant={cell.header ? 'label' : 'small'}
                    style={styles.tableCell}
                  >
                    <Inlines tokens={cell.tokens} bold={cell.header} />
                  </Text>
                ))}
              </View>
            ))}
          </View>
        );
      case 'code':
        return (
          <ScrollView horizontal style={styles.codeBlock}>
            <Text variant="small" style={styles.code}>
              {node.text}
            </Text>
          </ScrollView>
        );
      case 'hr':
        return <View role="separator" style={styles.rule} />;
      case 'html':
        return <Text>{node.raw.trim()}</Text>;
      default:
        return null;
    }
  },
  (before, after) => before.node.raw === after.node.raw,
);
