import type { Token } from 'marked';
import { Linking, Text } from 'react-native';
import { font } from '@/theme';
import { nodesOf, type MarkdownNode } from './parseMarkdown';
import { useStyles } from './RichText.styles';

const WEB_ADDRESS = /^https?:\/\//i;

interface Emphasis {
  bold?: boolean;
  italic?: boolean;
}

export function Inlines({ tokens, ...emphasis }: Emphasis & { tokens: Token[] | undefined }) {
  return nodesOf(tokens).map((node, index) => <Inline key={index} node={node} {...emphasis} />);
}

function Inline({ node, ...emphasis }: Emphasis & { node: MarkdownNode }) {
  const styles = useStyles();
  switch (node.type) {
    case 'strong':
    case 'em': {
      const inner = { ...emphasis, [node.type === 'strong' ? 'bold' : 'italic']: true };
      return (
        <Text style={font(inner.bold ? 600 : 400, inner.italic)}>
          <Inlines tokens={node.tokens} {...inner} />
        </Text>
      );
    }
    case 'del':
      return (
        <Text style={styles.struck}>
          <Inlines tokens={node.tokens} {...emphasis} />
        </Text>
      );
    case 'link': {
      const label = <Inlines tokens={node.tokens} {...emphasis} />;
      if (!WEB_ADDRESS.test(node.href)) return label;
      return (
        <Text role="link" style={styles.link} onPress={() => void Linking.openURL(node.href)}>
          {label}
        </Text>
      );
    }
    case 'codespan':
      return <Text style={styles.codeSpan}>{node.text}</Text>;
    case 'br':
      return '\n';
    default:
      return 'text' in node ? node.text : node.raw;
  }
}
