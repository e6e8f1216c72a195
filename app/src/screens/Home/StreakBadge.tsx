import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { useAppSelector } from '@/store/hooks';
import { selectStreak } from '@/store/progress/studyDaysSlice';
import { useStyles } from './Home.styles';

export function StreakBadge() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { current: count } = useAppSelector(selectStreak);
  if (count === 0) return null;

  return (
    <View accessible role="img" aria-label={t('progress.streak', { count })} style={styles.streak}>
      <Icon name="flame" size={18} tone="flame" />
      <Text variant="label" tone="streak">
        {t('home.streakDays', { count })}
      </Text>
    </View>
  );
}
