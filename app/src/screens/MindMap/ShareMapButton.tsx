import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/controls/IconButton';
import { ideasIn, type Idea } from './ideas';
import { MapExport } from './MapExport';

export function ShareMapButton({ root, title }: { root: Idea; title: string }) {
  const { t } = useTranslation();
  const [phase, setPhase] = useState<'idle' | 'preparing' | 'drawing'>('idle');

  async function start() {
    setPhase('preparing');
    // Until MathJax has loaded, a formula is drawn as its source.
    if (ideasIn(root).some(({ hasMaths }) => hasMaths))
      await Promise.allSettled([import('@/components/RichText/maths/Drawing')]);
    setPhase('drawing');
  }

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('mindMap.share')}
        loading={phase !== 'idle'}
        onPress={() => void start()}
      />
      {phase === 'drawing' && (
        <MapExport root={root} title={title} onDone={() => setPhase('idle')} />
      )}
    </>
  );
}
