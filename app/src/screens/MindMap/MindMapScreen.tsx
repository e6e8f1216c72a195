import type { Artefact } from '@lorefinch/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ArtefactGate } from '@/components/Artefacts/ArtefactGate';
import { phraseWords } from '@/components/RichText/plainText';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Header } from '@/components/ui/layout/Header';
import { useAskBot } from '@/hooks/useAskBot';
import type { AppScreenProps } from '@/navigation/types';
import { toIdea, type Idea } from './ideas';
import { MapCanvas } from './MapCanvas';
import { MapOutline } from './MapOutline';
import { useStyles } from './MindMap.styles';
import { ShareMapButton } from './ShareMapButton';

function MindMap({ artefact, onBack }: { artefact: Artefact<'mindmap'>; onBack: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const askBot = useAskBot();
  const [showsOutline, setShowsOutline] = useState(false);
  const { botId, title, payload } = artefact;
  const root = useMemo(() => toIdea(payload.root), [payload.root]);

  const ask = ({ words: label, trail }: Idea) =>
    askBot(
      botId,
      trail.length > 0
        ? t('mindMap.questionInContext', { label, trail: trail.join(' › ') })
        : t('mindMap.question', { label }),
    );

  const actions = (
    <>
      <IconButton
        icon={showsOutline ? 'git-network-outline' : 'list-outline'}
        label={t(showsOutline ? 'mindMap.showMap' : 'mindMap.showOutline')}
        onPress={() => setShowsOutline(!showsOutline)}
      />
      <ShareMapButton root={root} title={title} />
    </>
  );

  return (
    <SafeAreaView style={styles.screen}>
      <Header title={phraseWords(title)} onBack={onBack} trailing={actions} />
      {showsOutline ? (
        <MapOutline root={root} onAsk={ask} />
      ) : (
        <MapCanvas root={root} onAsk={ask} />
      )}
    </SafeAreaView>
  );
}

export function MindMapScreen({ route, navigation }: AppScreenProps<'MindMap'>) {
  return (
    <ArtefactGate artefactId={route.params.artefactId} type="mindmap">
      {(artefact) => <MindMap artefact={artefact} onBack={() => navigation.goBack()} />}
    </ArtefactGate>
  );
}
