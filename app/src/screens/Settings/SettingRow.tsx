import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ServerForm } from '@/components/Connection/ServerForm';
import type { IconName } from '@/components/ui/content/Icon';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Dialog } from '@/components/ui/overlays/Dialog';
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
        <ServerForm to="save" submission={setting} submitLabel={t('common.save')}>
          {children}
        </ServerForm>
      </Dialog>
    </>
  );
}
