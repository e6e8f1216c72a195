import type { Artefact } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { Button } from '../Button';
import { Card } from '../Card';
import { useStyles } from './Classwork.styles';
import { SharedMark } from './SharedMark';
import { useSharing } from './useSharing';

/** Tells a teacher that the class has this artefact, and lets them take it back. */
export function SharedLine({ artefact }: { artefact: Artefact }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stopping = useAction(useSharing(artefact).stopSharing);
  return (
    <Card style={styles.spread}>
      <SharedMark />
      <Button
        variant="link"
        label={t('classwork.stopSharing')}
        loading={stopping.isRunning}
        onPress={stopping.run}
        style={styles.link}
      />
    </Card>
  );
}
