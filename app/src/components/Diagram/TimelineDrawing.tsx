import type { DiagramTimeline } from '@lorefinch/core';
import { View } from 'react-native';
import { Text } from '@/components/ui/content/Text';
import { makeStyles } from '@/theme';

const DOT = 12;

export function TimelineDrawing({ timeline: { title, periods } }: { timeline: DiagramTimeline }) {
  const styles = useStyles();
  return (
    <View>
      {title !== '' && (
        <Text variant="label" style={styles.title}>
          {title}
        </Text>
      )}
      {periods.map(({ label, events, section }, index) => (
        <View key={index} style={styles.period}>
          <View style={styles.rail}>
            <View style={styles.dot} />
            {index < periods.length - 1 && <View style={styles.line} />}
          </View>
          <View style={styles.entry}>
            {section !== undefined && (
              <Text variant="label" tone="muted">
                {section}
              </Text>
            )}
            <Text variant="label" tone="brand" style={styles.date}>
              {label}
            </Text>
            {events.map((event, place) => (
              <Text key={place} variant="small">
                {event}
              </Text>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  title: { marginBottom: space.sm },
  period: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center', top: 5 },
  dot: { width: DOT, height: DOT, borderRadius: radius.pill, backgroundColor: colors.brandText },
  line: { flex: 1, width: 2, backgroundColor: colors.brandText },
  entry: { flex: 1, gap: space.xs, paddingBottom: space.md },
  date: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderRadius: radius.small,
    backgroundColor: colors.brandTint,
  },
}));
