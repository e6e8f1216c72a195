import { MAX_LENGTH } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/fields/FormField';
import { Card } from '@/components/ui/layout/Card';
import { SettingRow } from './SettingRow';
import { useSettingForm } from './useSettingForm';

export function GoalSetting({ goal }: { goal: string }) {
  const { t } = useTranslation();
  const setting = useSettingForm({ goal });
  return (
    <SettingRow
      icon="flag-outline"
      title={t('settings.goal')}
      value={goal || t('settings.noGoal')}
      setting={setting}
    >
      <Card>
        <FormField
          control={setting.form.control}
          name="goal"
          label={t('settings.goalQuestion')}
          placeholder={t('profile.goalExample')}
          hint={t('settings.goalHint')}
          limit={MAX_LENGTH.goal}
          multiline
          autoFocus
        />
      </Card>
    </SettingRow>
  );
}
