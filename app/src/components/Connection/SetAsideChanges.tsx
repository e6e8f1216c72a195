import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chevron } from '@/components/ui/content/Chevron';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { Button } from '@/components/ui/controls/Button';
import { Touchable } from '@/components/ui/controls/Touchable';
import { Card } from '@/components/ui/layout/Card';
import { ConfirmDialog } from '@/components/ui/overlays/ConfirmDialog';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { Notice } from '@/components/ui/status/Notice';
import { useAction } from '@/hooks/useAction';
import { useCopy } from '@/hooks/useCopy';
import { failureText } from '@/i18n';
import type { OutboxEntry, QueuedChange } from '@/services/records/outbox';
import { useAppDispatch } from '@/store/hooks';
import { discardEntry, retryEntry } from '@/store/outbox/outboxThunks';
import { makeStyles } from '@/theme';

function textOf(change: QueuedChange): string {
  if ('note' in change) return change.note.text;
  if ('prompt' in change) return change.prompt;
  const { title, correct, total } = change.attempt;
  return `${title} · ${correct}/${total}`;
}

function SetAsideCard({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const copy = useCopy();
  const [isAsking, setAsking] = useState(false);
  const retry = useAction(() => dispatch(retryEntry(entry)));
  const discard = useAction(() => dispatch(discardEntry(entry)));
  const { change, refusal } = entry;

  return (
    <Card>
      <Text variant="label">{t(`common.setAside.${change.type}`)}</Text>
      <Text variant="small" selectable numberOfLines={6}>
        {textOf(change)}
      </Text>
      <Notice message={retry.error ?? discard.error ?? (refusal && failureText(refusal))} />
      <View style={styles.actions}>
        <Button variant="link" label={t('notes.copy')} onPress={() => copy(textOf(change))} />
        <Button
          variant="link"
          label={t('common.setAside.discard')}
          onPress={() => setAsking(true)}
        />
        <Button small label={t('common.tryAgain')} loading={retry.isRunning} onPress={retry.run} />
      </View>
      <ConfirmDialog
        isOverDialog
        visible={isAsking}
        title={t('common.setAside.discardTitle')}
        message={t('common.setAside.discardMessage')}
        confirmLabel={t('common.setAside.discard')}
        onConfirm={discard.run}
        onCancel={() => setAsking(false)}
      />
    </Card>
  );
}

/** A line that counts the changes which the server refused, and opens them. */
export function SetAsideChanges({ entries }: { entries: OutboxEntry[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const title = t('common.setAside.count', { count: entries.length });

  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.line}>
        <Icon name="alert-circle" tone="wrong" />
        <Text variant="smallMedium" tone="wrong" style={styles.words}>
          {title}
        </Text>
        <Chevron tone="wrong" />
      </Touchable>
      <Dialog visible={isOpen} title={title} onClose={() => setOpen(false)}>
        {entries.map((entry) => (
          <SetAsideCard key={entry.id} entry={entry} />
        ))}
      </Dialog>
    </>
  );
}

const useStyles = makeStyles(({ colors, space, size, radius }) => ({
  line: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.gutter,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.wrongTint,
  },
  words: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
}));
