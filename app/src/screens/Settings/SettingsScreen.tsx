import { THEME_CHOICES } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Header } from '@/components/Header';
import { ListCard, ListRow } from '@/components/ListRow';
import { OfflineLine } from '@/components/OfflineLine';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectThemeChoice } from '@/store/preferences/preferencesSlice';
import { chooseTheme } from '@/store/preferences/preferencesThunks';
import { selectUser } from '@/store/session/sessionSlice';
import { GoalSetting } from './GoalSetting';
import { RoleSetting } from './RoleSetting';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const user = useAppSelector(selectUser);
  const theme = useAppSelector(selectThemeChoice);
  if (!user) return null;

  const header = (
    <>
      <Header large title={t('common.tabs.Settings')} />
      <OfflineLine />
    </>
  );

  return (
    <Screen header={header}>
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
        <RoleSetting role={user.role} />
        <ListRow
          icon="flash-outline"
          title={t('settings.plan')}
          value={t(`plans.names.${user.plan}`)}
          onPress={() => navigation.navigate('Plans')}
        />
      </ListCard>
      <ListCard>
        <ListRow icon="mail-outline" title={user.email} />
        <SignOutRow />
      </ListCard>
    </Screen>
  );
}
