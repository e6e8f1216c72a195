import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { NeedsServer } from '@/components/NeedsServer';
import { Notice } from '@/components/Notice';
import type { useSettingForm } from './useSettingForm';

interface SettingRowProps {
  icon: IconName;
  title: string;
  value: string;
  setting: ReturnType<typeof useSettingForm>;
  /** The fields of the setting's sheet. */
  children: ReactNode;
}

/** A row that shows a setting, and the sheet in which it is changed. */
export function SettingRow({ setting, children, ...row }: SettingRowProps) {
  const { t } = useTranslation();
  return (
    <>
      <ListRow {...row} onPress={setting.open} />
      <Dialog visible={setting.isOpen} title={row.title} onClose={setting.close}>
        <NeedsServer to="save" />
        {children}
        <Notice message={setting.error} />
        <Button label={t('common.save')} loading={setting.isSubmitting} onPress={setting.submit} />
      </Dialog>
    </>
  );
}
