import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Card } from '../layout/Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface FactsCardProps {
  title: string;
  facts: { icon: IconName; text: string }[];
}

export function FactsCard({ title, facts }: FactsCardProps) {
  const styles = useStyles();
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="label">
        {title}
      </Text>
      {facts.map(({ icon, text }) => (
        <View key={text} style={styles.fact}>
          <Icon name={icon} tone="brand" />
          <Text variant="small" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  fact: { flexDirection: 'row', gap: space.md },
  text: { flex: 1 },
}));
