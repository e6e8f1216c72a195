import { THEME_CHOICES } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { StatusHeader } from '@/components/Connection/StatusHeader';
import { Text } from '@/components/ui/content/Text';
import { SegmentedControl } from '@/components/ui/controls/SegmentedControl';
import { Card } from '@/components/ui/layout/Card';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Screen } from '@/components/ui/layout/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectThemeChoice } from '@/store/preferences/preferencesSlice';
import { chooseTheme } from '@/store/preferences/preferencesThunks';
import { selectUser } from '@/store/session/sessionSlice';
import { DeletionForm } from './DeletionForm';
import { ExportChoices } from './ExportChoices';
import { GoalSetting } from './GoalSetting';
import { LanguageSetting } from './LanguageSetting';
import { PasswordForm } from './PasswordForm';
import { ReminderSetting } from './reminder/ReminderSetting';
import { RoleSetting } from './RoleSetting';
import { SheetRow } from './SheetRow';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const user = useAppSelector(selectUser);
  const theme = useAppSelector(selectThemeChoice);
  if (!user) return null;

  return (
    <Screen header={<StatusHeader large title={t('common.tabs.Settings')} />}>
      <Card>
        <Text variant="label">{t('settings.theme')}</Text>
        <SegmentedControl
          label={t('settings.theme')}
          options={THEME_CHOICES}
          labelOf={(choice) => t(`settings.themes.${choice}`)}
          value={theme}
          onChange={(choice) => dispatch(chooseTheme(choice))}
        />
      </Card>
      <ListCard>
        <GoalSetting goal={user.goal} />
        <ReminderSetting />
        <RoleSetting role={user.role} />
        <LanguageSetting />
        <ListRow
          icon="flash-outline"
          title={t('settings.plan')}
          value={t(`plans.names.${user.plan}`)}
          onPress={() => navigation.navigate('Plans')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon="shield-checkmark-outline"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <SheetRow icon="download-outline" title={t('settings.export.action')}>
          {() => <ExportChoices />}
        </SheetRow>
        <SheetRow icon="key-outline" title={t('settings.password.action')}>
          {(close) => <PasswordForm onDone={close} />}
        </SheetRow>
        <SignOutRow />
        <SheetRow
          destructive
          icon="trash-outline"
          title={t('settings.deletion.action')}
          sheetTitle={t('settings.deletion.title')}
          trailing={null}
        >
          {() => <DeletionForm />}
        </SheetRow>
      </ListCard>
      <Text variant="caption" tone="muted" centered>
        {t('settings.signedInAs', { email: user.email })}
      </Text>
    </Screen>
  );
}
