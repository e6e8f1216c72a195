import { View } from 'react-native';
import { Text } from '@/components/ui/content/Text';
import { frameOf } from '@/components/ui/drawing/boxes';
import { G, Path, Svg } from '@/components/ui/drawing/svg';
import { makeStyles, useTheme, type Tone } from '@/theme';
import { arrowhead, curveThrough } from './edgePaths';
import { NOTE_TYPE, TITLE_TYPE, type Layout } from './layout/geometry';

/** The text has a fixed size, since large text enlarges the drawing as a whole. */
function Lines({ lines, tone, isTitle }: { lines: string[]; tone: Tone; isTitle?: boolean }) {
  return lines.map((line, index) => (
    <Text
      key={index}
      variant={isTitle ? 'label' : 'caption'}
      tone={tone}
      allowFontScaling={false}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={isTitle ? TITLE_TYPE : NOTE_TYPE}
    >
      {line}
    </Text>
  ));
}

export function GraphDrawing({ layout }: { layout: Layout }) {
  const { width, height, nodes, edges, groups } = layout;
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={{ width, height }}>
      <Svg width={width} height={height}>
        {edges.map(({ points, arrows, dashed }, index) => (
          <G
            key={index}
            fill="none"
            stroke={colors.brandText}
            strokeWidth={1.6}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path d={curveThrough(points)} strokeDasharray={dashed ? '3 5' : undefined} />
            {arrows !== 'none' && <Path d={arrowhead(points)} />}
            {arrows === 'both' && <Path d={arrowhead([...points].reverse())} />}
          </G>
        ))}
      </Svg>
      {groups.map((group, index) => (
        <View key={index} style={[styles.group, frameOf(group)]}>
          <View style={styles.note}>
            <Lines lines={[group.label]} tone="muted" />
          </View>
        </View>
      ))}
      {edges
        .filter(({ label }) => label)
        .map(({ note }, index) => (
          <View key={index} style={[styles.box, styles.note, frameOf(note)]}>
            <Lines lines={note.lines} tone="muted" />
          </View>
        ))}
      {nodes.map((node) => (
        <View key={node.id} style={[styles.box, styles[node.role], frameOf(node)]}>
          <Lines
            isTitle
            lines={node.title.lines}
            tone={node.role === 'root' ? 'onBrand' : 'brand'}
          />
          <Lines lines={node.detail.lines} tone={node.role === 'root' ? 'onBrand' : 'default'} />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  box: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  step: { backgroundColor: colors.brandTint },
  root: { backgroundColor: colors.brand },
  decision: {
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.brandText,
    backgroundColor: colors.card,
  },
  note: { maxWidth: '100%', borderRadius: space.xs, backgroundColor: colors.card },
  group: {
    position: 'absolute',
    alignItems: 'flex-start',
    paddingHorizontal: space.sm,
    paddingTop: space.xxs,
    borderRadius: radius.button,
    borderWidth: 1.5,
    borderColor: colors.line,
  },
}));
