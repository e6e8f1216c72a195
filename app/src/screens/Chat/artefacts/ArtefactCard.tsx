import { QUESTION_COUNT } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/content/ProgressBar';
import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { Spinner } from '@/components/ui/status/Spinner';
import { useCached } from '@/hooks/useCached';
import { selectArtefact } from '@/store/artefacts/artefactsSlice';
import type { Exchange } from '@/store/chat/exchanges';
import { stopReply } from '@/store/chat/turnThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useStyles } from './ArtefactCard.styles';
import { CardLine } from './CardLine';
import { ReadyLine } from './ReadyLine';

/** The answer to a request for an artefact: while it is built, once it is, and once it is deleted. */
export function ArtefactCard({ botId, state, request, artefactId }: Exchange & { botId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { phase, retry } = useCached('artefact', artefactId);
  const artefact = useAppSelector((store) => selectArtefact(store, artefactId ?? ''));
  const isBuilding = state === 'live' || state === 'waiting';
  const stop = state === 'live' && (
    <Button
      small
      variant="tint"
      label={t('chat.stop')}
      aria-label={t('artefacts.card.stop')}
      onPress={() => dispatch(stopReply(botId))}
    />
  );

  if (artefact) {
    return (
      <Card role="group" aria-label={artefact.title} style={styles.card}>
        <ReadyLine artefact={artefact} />
        {isBuilding && artefact.type === 'quiz' && (
          <View style={styles.line}>
            <View style={styles.words}>
              <ProgressBar
                label={t('artefacts.ask.quiz.building')}
                value={artefact.payload.questions.length}
                max={artefact.questionCount ?? QUESTION_COUNT.usual}
              />
            </View>
            {stop}
          </View>
        )}
      </Card>
    );
  }

  if (!request) return null;
  const { artefactType: type, topic } = request;
  const title = topic || t(`artefacts.types.${type}`);
  const detail = t(
    isBuilding ? `artefacts.ask.${type}.building` : `artefacts.card.absent.${phase}`,
  );

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <CardLine type={type} title={title} detail={detail} faded={!isBuilding}>
        {isBuilding && <Spinner label={detail} />}
        {stop}
        {phase === 'failed' && (
          <Button variant="link" label={t('common.tryAgain')} onPress={retry} />
        )}
      </CardLine>
    </Card>
  );
}
