import { PROGRESS_DAYS, type Day } from '@lorefinch/core';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { makeStyles, useTheme } from '@/theme';

const HEIGHT = 110;
const TOP = 17;
const CHART_HEADROOM = 5;
const AXIS_WIDTH = 28;
// Keeps a point on the first or last day whole.
const INSET = 8;
const DOT = 8;

interface ScorePoint {
  date: Day;
  /** Days since the chart's first. */
  place: number;
  score: number;
  label: string;
}

interface ScorePlotProps {
  points: ScorePoint[];
  chosen: ScorePoint;
  onChoose: (date: Day) => void;
}

export function ScorePlot({ points, chosen, onChoose }: ScorePlotProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const xOf = ({ place }: ScorePoint) =>
    INSET + (place * (width - 2 * INSET)) / (PROGRESS_DAYS - 1);
  const gapAfter = (point: ScorePoint, next?: ScorePoint) =>
    (next ? xOf(next) : width) - xOf(point);

  // Only days with a score are data, spaced by the days between them, so a gap can't become a zero.
  const data = points.map((point, index) => ({
    value: point.score,
    spacing: gapAfter(point, points[index + 1]),
  }));

  // The chart ends its shading as if all gaps were `spacing`, so that has to be their mean.
  const firstX = xOf(points[0] ?? chosen);
  const meanGap = (xOf(points.at(-1) ?? chosen) - firstX) / Math.max(points.length - 1, 1);

  // The chart would cut its own dot in half at 0%.
  const dotOf = (point: ScorePoint) => ({
    start: AXIS_WIDTH + xOf(point) - DOT / 2,
    top: TOP + HEIGHT * (1 - point.score / 100) - DOT / 2,
  });

  // A tap anywhere goes to the nearest point.
  const reachOf = (point: ScorePoint, before?: ScorePoint, after?: ScorePoint) => ({
    start: AXIS_WIDTH + (before ? (xOf(before) + xOf(point)) / 2 : 0),
    end: after ? width - (xOf(point) + xOf(after)) / 2 : 0,
  });

  return (
    <View
      style={styles.plot}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width - AXIS_WIDTH)}
    >
      {width > 0 && (
        <>
          <View style={[styles.marker, { start: AXIS_WIDTH + xOf(chosen) }]} />
          <View aria-hidden style={styles.drawing}>
            <LineChart
              areaChart
              disableScroll
              data={data}
              width={width}
              height={HEIGHT}
              initialSpacing={firstX}
              spacing={meanGap}
              endSpacing={0}
              maxValue={100}
              noOfSections={2}
              showFractionalValues={false}
              color={colors.brandText}
              startFillColor={colors.brand}
              endFillColor={colors.brand}
              startOpacity={0.26}
              endOpacity={0.04}
              hideDataPoints
              rulesType="solid"
              rulesColor={colors.line}
              xAxisColor={colors.line}
              xAxisLabelsHeight={0}
              yAxisThickness={0}
              yAxisLabelWidth={AXIS_WIDTH}
              // Larger figures would be cut off, and the heading gives each score in full.
              allowFontScaling={false}
              yAxisTextStyle={styles.axisText}
            />
          </View>
          {points.map((point) => (
            <View
              key={point.date}
              style={[styles.dot, point === chosen && styles.chosenDot, dotOf(point)]}
            />
          ))}
          {points.map((point, index) => (
            <Pressable
              key={point.date}
              role="button"
              aria-label={point.label}
              tabIndex={-1}
              onPress={() => onChoose(point.date)}
              style={[styles.reach, reachOf(point, points[index - 1], points[index + 1])]}
            />
          ))}
        </>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, typography }) => ({
  plot: { height: HEIGHT + 28, overflow: 'hidden' },
  drawing: { marginTop: TOP - CHART_HEADROOM, pointerEvents: 'none' },
  axisText: { ...typography.caption, color: colors.muted },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.brandText,
    backgroundColor: colors.card,
  },
  chosenDot: { backgroundColor: colors.brandText, transform: [{ scale: 1.4 }] },
  marker: {
    position: 'absolute',
    top: TOP,
    height: HEIGHT,
    width: 1,
    backgroundColor: colors.line,
  },
  reach: { position: 'absolute', top: 0, bottom: 0 },
}));
