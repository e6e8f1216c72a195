import type { Artefact } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/controls/Button';
import { Card } from '@/components/ui/layout/Card';
import { useAction } from '@/hooks/useAction';
import { makeStyles } from '@/theme';
import { SharedMark } from '../SharedMark';
import { useSharing } from '../useSharing';

/** Tells a teacher that the class has this artefact, and lets them take it back. */
export function SharedLine({ artefact }: { artefact: Artefact }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stopping = useAction(useSharing(artefact).stopSharing);
  return (
    <Card style={styles.line}>
      <SharedMark />
      <Button
        flush
        variant="link"
        label={t('classwork.stopSharing')}
        loading={stopping.isRunning}
        onPress={stopping.run}
      />
    </Card>
  );
}

const useStyles = makeStyles(() => ({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
