import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/content/Text';
import { Button } from '@/components/ui/controls/Button';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { Notice } from '@/components/ui/status/Notice';
import { reminders } from '@/services/reminders';
import { TimePicker } from './TimePicker';
import { useReminderForm } from './useReminderForm';

function ReminderFields({ form }: { form: ReturnType<typeof useReminderForm> }) {
  const { t } = useTranslation();
  return (
    <>
      <Text tone="muted">{t('reminder.about')}</Text>
      <ListCard>
        <TimePicker time={form.time} onChange={form.setTime} />
      </ListCard>
      {form.isRefused && (
        <>
          <Notice message={t('reminder.refused')} />
          <Button
            variant="tint"
            label={t('reminder.openSettings')}
            onPress={() => void openSettings()}
          />
        </>
      )}
      <Notice message={form.saving.error && t('reminder.failed')} />
      <Button
        label={t(form.isOn ? 'common.save' : 'reminder.turnOn')}
        loading={form.saving.isRunning}
        onPress={form.saving.run}
      />
      {form.isOn && <Button variant="link" label={t('reminder.turnOff')} onPress={form.turnOff} />}
    </>
  );
}

export function ReminderSetting() {
  const { t } = useTranslation();
  const form = useReminderForm();
  const title = t('reminder.title');
  return (
    <>
      <ListRow icon="notifications-outline" title={title} value={form.status} onPress={form.open} />
      <Dialog visible={form.isOpen} title={title} onClose={form.close}>
        {reminders ? (
          <ReminderFields form={form} />
        ) : (
          <Notice kind="info" message={t('reminder.unavailable')} />
        )}
      </Dialog>
    </>
  );
}
