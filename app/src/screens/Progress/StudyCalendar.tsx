import type { Day } from '@lorefinch/core';
import { daysInWeek } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { useCalendars, Weekday } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pager } from '@/components/Progress/Pager';
import { Heading } from '@/components/ui/content/Heading';
import { Text } from '@/components/ui/content/Text';
import { Card } from '@/components/ui/layout/Card';
import { formatDateName, formatMonth, formatWeekdayInitial } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectStudiedDays } from '@/store/progress/studyDaysSlice';
import { selectToday } from '@/store/usage/usageSlice';
import { adjacentMonth, monthGrid, monthOf } from './monthGrid';
import { useStyles } from './Progress.styles';

interface CalendarDayProps {
  day: Day;
  isStudied: boolean;
  isToday: boolean;
}

function CalendarDay({ day, isStudied, isToday }: CalendarDayProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const date = parseISO(day);
  const name = formatDateName(date);
  const studiedTone = isToday ? 'onFlame' : 'streak';

  return (
    <View
      accessible
      role="img"
      aria-label={isStudied ? t('progress.studiedDate', { name }) : name}
      style={[
        styles.date,
        isStudied && styles.studiedDate,
        isToday && (isStudied ? styles.studiedToday : styles.openDate),
      ]}
    >
      <Text variant={isStudied ? 'label' : 'small'} tone={isStudied ? studiedTone : 'muted'}>
        {date.getDate()}
      </Text>
    </View>
  );
}

export function StudyCalendar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const allStudied = useAppSelector(selectStudiedDays);
  const [{ firstWeekday }] = useCalendars();
  const [pagedTo, setPagedTo] = useState<Day>();
  const month = pagedTo ?? monthOf(today);
  const grid = monthGrid(month, (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY);
  const studied = allStudied.filter((day) => monthOf(day) === month);

  return (
    <Card role="group" aria-label={t('progress.calendar')}>
      <Pager
        unit="month"
        isFirst={allStudied.every((day) => day >= month)}
        isLast={month >= monthOf(today)}
        onStep={(way) => setPagedTo(adjacentMonth(month, way))}
      >
        <Heading>{formatMonth(parseISO(month))}</Heading>
        <Text variant="small" tone="muted">
          {t('progress.daysStudied', { count: studied.length })}
        </Text>
      </Pager>
      <View style={styles.grid}>
        {grid.slice(0, daysInWeek).map((day) => (
          <View key={day} aria-hidden style={styles.cell}>
            <Text variant="captionStrong" tone="muted">
              {formatWeekdayInitial(parseISO(day))}
            </Text>
          </View>
        ))}
        {grid.map((day) => (
          <View key={day} style={styles.cell}>
            {monthOf(day) === month && (
              <CalendarDay day={day} isStudied={studied.includes(day)} isToday={day === today} />
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}
