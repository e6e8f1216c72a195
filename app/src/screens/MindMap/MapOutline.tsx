import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { RichText } from '@/components/RichText/RichText';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Card } from '@/components/ui/layout/Card';
import type { Idea } from './ideas';
import { useStyles } from './MindMap.styles';

const VARIANT_BY_DEPTH = ['heading', 'bodyStrong'] as const;

interface OutlineProps {
  root: Idea;
  onAsk: (idea: Idea) => void;
}

function OutlineItem({ root: idea, onAsk }: OutlineProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="listitem">
      <View style={styles.outlineRow}>
        <View style={[styles.bullet, { backgroundColor: idea.color }]} />
        <View style={styles.fill}>
          <RichText inline text={idea.label} variant={VARIANT_BY_DEPTH[idea.depth]} />
        </View>
        <IconButton
          icon="chatbubble-outline"
          label={t('mindMap.askNamed', { label: idea.words })}
          size={18}
          tone="muted"
          onPress={() => onAsk(idea)}
        />
      </View>
      {idea.children.length > 0 && (
        <View role="list" style={styles.sublist}>
          {idea.children.map((child) => (
            <OutlineItem key={child.id} root={child} onAsk={onAsk} />
          ))}
        </View>
      )}
    </View>
  );
}

/** The map as nested lists, which a screen reader can walk. */
export function MapOutline(props: OutlineProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.outline}>
      <Card>
        <View role="list" aria-label={t('mindMap.outline')}>
          <OutlineItem {...props} />
        </View>
      </Card>
    </ScrollView>
  );
}
