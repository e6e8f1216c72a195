import { daysEnding, type Day } from '@lorefinch/core';
import { daysInWeek } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Heading } from '@/components/ui/content/Heading';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { Card } from '@/components/ui/layout/Card';
import { formatWeekday, formatWeekdayInitial } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectStreak, selectStudiedDays } from '@/store/progress/studyDaysSlice';
import { selectToday } from '@/store/usage/usageSlice';
import { useStyles } from './Progress.styles';

function WeekDay({ day, isToday }: { day: Day; isToday: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStudied = useAppSelector((state) => selectStudiedDays(state).includes(day));
  const date = parseISO(day);
  const name = isToday ? t('common.today') : formatWeekday(date);

  return (
    <View
      accessible
      role="img"
      aria-label={t(isStudied ? 'progress.studiedOn' : 'progress.notStudiedOn', { name })}
      style={styles.day}
    >
      <View
        style={[
          styles.disc,
          isToday && styles.today,
          isStudied && (isToday ? styles.studiedToday : styles.studied),
        ]}
      >
        {isStudied && <Icon name="checkmark-sharp" tone={isToday ? 'onFlame' : 'streak'} />}
      </View>
      <Text variant="captionStrong" tone={isToday ? 'default' : 'muted'}>
        {formatWeekdayInitial(date)}
      </Text>
    </View>
  );
}

export function StreakCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const { current, longest, lastStudyDate } = useAppSelector(selectStreak);
  const nextStep = current > 0 ? 'progress.keepGoing' : 'progress.startToday';

  return (
    <Card>
      <View style={styles.headline}>
        <Icon name="flame" size={26} tone={current > 0 ? 'flame' : 'muted'} />
        <Heading variant="title" style={styles.streak}>
          {current > 0 ? t('progress.streak', { count: current }) : t('progress.noStreak')}
        </Heading>
        {longest > 0 && (
          <Text variant="small" tone="muted">
            {t('progress.longest', { longest })}
          </Text>
        )}
      </View>
      <View style={styles.week}>
        {daysEnding(today, daysInWeek).map((day) => (
          <WeekDay key={day} day={day} isToday={day === today} />
        ))}
      </View>
      <Text variant="small" tone="muted">
        {t(lastStudyDate === today ? 'progress.doneToday' : nextStep)}
      </Text>
    </Card>
  );
}
