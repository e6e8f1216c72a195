import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/content/Text';
import { makeStyles } from '@/theme';
import { scoreText } from './scoreText';

interface ScoreBarProps {
  name: string;
  score: number | null;
  colour: string;
}

export function ScoreBar({ name, score, colour }: ScoreBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.words}>
        <Text variant="label" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <Text variant="label">{scoreText(t, score)}</Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.track, { width: `${score ?? 0}%`, backgroundColor: colour }]} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  bar: { flexGrow: 1, flexShrink: 1, gap: space.xs },
  words: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
  name: { flexShrink: 1 },
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.line },
}));
