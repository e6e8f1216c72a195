import { PROGRESS_DAYS, type Day } from '@lorefinch/core';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Heading } from '@/components/ui/content/Heading';
import { Text } from '@/components/ui/content/Text';
import { Card } from '@/components/ui/layout/Card';
import { formatDay, formatDayAndMonth } from '@/i18n';
import type { Scores } from '@/store/progress/progressThunks';
import { makeStyles } from '@/theme';
import { Pager } from './Pager';
import { ScorePlot } from './ScorePlot';

const NAMED_PLACES = [0, PROGRESS_DAYS / 2, PROGRESS_DAYS - 1];
const nameOf = (date: Day) => formatDay(parseISO(date));

export function ScoreChart({ days }: Pick<Scores, 'days'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [chosenDate, setChosenDate] = useState<Day>();
  const points = days.flatMap(({ date, averageScore: score }, place) =>
    score === null
      ? []
      : { date, place, score, label: t('progress.chart.point', { day: nameOf(date), score }) },
  );
  const chosen = points.find(({ date }) => date === chosenDate) ?? points.at(-1);

  const heading = (
    <View>
      <Heading>{t('progress.chart.title', { days: PROGRESS_DAYS })}</Heading>
      <Text variant="small" tone={chosen ? 'brand' : 'muted'}>
        {chosen?.label ?? t('progress.chart.empty')}
      </Text>
    </View>
  );
  if (!chosen) return <Card>{heading}</Card>;

  return (
    <Card style={styles.card}>
      <Pager
        unit="day"
        isFirst={chosen === points[0]}
        isLast={chosen === points.at(-1)}
        onStep={(by) => setChosenDate(points[points.indexOf(chosen) + by]?.date)}
      >
        {heading}
      </Pager>
      <ScorePlot points={points} chosen={chosen} onChoose={setChosenDate} />
      <View aria-hidden style={styles.dates}>
        {days
          .filter((_, place) => NAMED_PLACES.includes(place))
          .map(({ date }) => (
            <Text key={date} variant="caption" tone="muted" style={styles.date}>
              {date === days.at(-1)?.date ? nameOf(date) : formatDayAndMonth(parseISO(date))}
            </Text>
          ))}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { gap: 0 },
  dates: { flexDirection: 'row', justifyContent: 'space-between', paddingStart: space.xxl },
  date: { flexShrink: 1 },
}));
