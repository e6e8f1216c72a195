import type { Role } from '@lorefinch/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RolePicker } from '@/components/Account/RolePicker';
import { SettingRow } from './SettingRow';
import { useSettingForm } from './useSettingForm';

export function RoleSetting({ role }: { role: Role }) {
  const { t } = useTranslation();
  const setting = useSettingForm({ role });
  const { value, onChange } = useController({ control: setting.form.control, name: 'role' }).field;
  const hasPublishedLessons = setting.form.formState.errors.root?.type === 'conflict';
  const error = hasPublishedLessons ? t('lesson.blocksRole') : setting.error;

  // A choice left unsaved would pass for the real role when the sheet next opens.
  const close = () => {
    setting.close();
    onChange(role);
  };

  return (
    <SettingRow
      icon="school-outline"
      title={t('profile.role')}
      value={t(`profile.roles.${role}.name`)}
      setting={{ ...setting, close, error }}
    >
      <RolePicker value={value} onChange={onChange} />
    </SettingRow>
  );
}
