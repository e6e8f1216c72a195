import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bar } from '@/components/ui/content/Bar';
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
      <Bar percent={score ?? 0} color={colour} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  bar: { flexGrow: 1, flexShrink: 1, gap: space.xs },
  words: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
  name: { flexShrink: 1, minWidth: 0 },
}));
