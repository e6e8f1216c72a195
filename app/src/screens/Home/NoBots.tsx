import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BotAvatar } from '@/components/Bots/BotAvatar';
import { Icon } from '@/components/ui/content/Icon';
import { Button } from '@/components/ui/controls/Button';
import { ListCard } from '@/components/ui/layout/ListCard';
import { ListRow } from '@/components/ui/layout/ListRow';
import { SectionHeading } from '@/components/ui/layout/SectionHeading';
import { EmptyState } from '@/components/ui/status/EmptyState';
import { starterBot, STARTERS } from '@/config/starters';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { botTagline } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectIsTeacher } from '@/store/session/sessionSlice';
import { Emblem } from './Emblem';
import { useStyles } from './Home.styles';

export function NoBots() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isTeacher = useAppSelector(selectIsTeacher);
  const pitch = isTeacher ? 'home.empty.teacher' : 'home.empty';

  return (
    <View style={styles.noBots}>
      <EmptyState
        compact
        icon={<Emblem />}
        title={t(`${pitch}.title`)}
        message={t(`${pitch}.message`)}
      />
      <Button label={t('home.empty.create')} onPress={() => navigation.navigate('BotEditor')} />
      <Button
        variant={isTeacher ? 'link' : 'tint'}
        label={t('join.open')}
        onPress={() => navigation.navigate('Join')}
      />
      <SectionHeading title={t('home.empty.starters')} />
      <ListCard>
        {STARTERS.map((starter) => {
          const bot = starterBot(starter);
          return (
            <ListRow
              key={starter}
              title={bot.name}
              subtitle={botTagline(bot)}
              leading={<BotAvatar bot={bot} size={40} />}
              trailing={<Icon name="add-circle-outline" size={22} tone="brand" />}
              onPress={() => navigation.navigate('BotEditor', { starter })}
            />
          );
        })}
      </ListCard>
    </View>
  );
}
