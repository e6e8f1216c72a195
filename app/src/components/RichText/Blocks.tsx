import { memo, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Diagram } from '@/components/Diagram/Diagram';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { CodeBlock } from './code/CodeBlock';
import { LookContext } from './look';
import { FormulaView } from './maths/FormulaView';
import { Paragraph } from './Paragraph';
import type { Block, ListBlock } from './parse/types';
import { flowing } from './platform';
import { useStyles } from './RichText.styles';
import { Table } from './Table';

export function Blocks({ blocks }: { blocks: Block[] }) {
  return blocks.map((block, index) => <BlockView key={index} block={block} />);
}

const BlockView = memo(function BlockView({ block }: { block: Block }) {
  const styles = useStyles();
  switch (block.kind) {
    case 'paragraph':
      return <Paragraph spans={block.spans} direction={block.direction} />;
    case 'heading':
      return (
        <Paragraph
          role="heading"
          aria-level={3}
          variant={block.depth < 3 ? 'heading' : 'bodyStrong'}
          spans={block.spans}
          direction={block.direction}
        />
      );
    case 'quote':
      return (
        <View {...flowing(block.direction, styles.row)}>
          <View style={styles.quoteBar} />
          <View style={styles.rowBody}>
            <Blocks blocks={block.blocks} />
          </View>
        </View>
      );
    case 'list':
      return <List {...block} />;
    case 'table':
      return <Table {...block} />;
    case 'formula':
      return <FormulaView ownLine {...block.formula} source={block.source} />;
    case 'code':
      return <CodeBlock language={block.language} source={block.source} />;
    case 'diagram':
      return <Diagram source={block.source} streaming={block.streaming} />;
    case 'rule':
      return <View role="separator" style={styles.rule} />;
  }
});

function List({ items, start, direction }: ListBlock) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { variant, tone } = use(LookContext);
  const markerTone = tone === 'default' ? 'muted' : tone;
  return (
    <View role="list" {...flowing(direction, styles.list)}>
      {items.map(({ checked, blocks }, index) => (
        <View key={index} role="listitem" style={styles.row}>
          {checked === undefined ? (
            <Text variant={variant} tone={markerTone} {...flowing(direction, styles.listMarker)}>
              {start === undefined ? '•' : `${start + index}.`}
            </Text>
          ) : (
            <View
              accessible
              role="img"
              aria-label={t(checked ? 'richText.taskDone' : 'richText.taskOpen')}
              style={styles.taskMarker}
            >
              <Icon name={checked ? 'checkbox' : 'square-outline'} size={18} tone={markerTone} />
            </View>
          )}
          <View style={styles.rowBody}>
            <Blocks blocks={blocks} />
          </View>
        </View>
      ))}
    </View>
  );
}
