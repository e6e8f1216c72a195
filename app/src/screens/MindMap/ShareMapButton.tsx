import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon } from '@/components/ui/content/Icon';
import { Touchable } from '@/components/ui/controls/Touchable';
import { useTheme } from '@/theme';
import { ideasIn, type Idea } from './ideas';
import { MapExport } from './MapExport';
import { useStyles } from './MindMap.styles';

export function ShareMapButton({ root, title }: { root: Idea; title: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [phase, setPhase] = useState<'idle' | 'preparing' | 'drawing'>('idle');
  const isBusy = phase !== 'idle';

  async function start() {
    if (isBusy) return;
    setPhase('preparing');
    // Until MathJax has loaded, a formula is drawn as its source.
    if (ideasIn(root).some(({ hasMaths }) => hasMaths))
      await Promise.allSettled([import('@/components/RichText/maths/Drawing')]);
    setPhase('drawing');
  }

  return (
    <>
      <Touchable
        feedback="wash"
        aria-label={t('mindMap.share')}
        aria-busy={isBusy}
        onPress={() => void start()}
        style={styles.share}
      >
        {isBusy ? (
          <ActivityIndicator color={colors.brandText} />
        ) : (
          <Icon name="share-outline" size={24} />
        )}
      </Touchable>
      {phase === 'drawing' && (
        <MapExport root={root} title={title} onDone={() => setPhase('idle')} />
      )}
    </>
  );
}
