import { View } from 'react-native';
import { makeStyles, type Tone } from '@/theme';
import { Card } from '../layout/Card';
import { Heading } from './Heading';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface FactsCardProps {
  title: string;
  facts: { icon: IconName; text: string; detail?: string }[];
  iconTone?: Tone;
}

export function FactsCard({ title, facts, iconTone = 'brand' }: FactsCardProps) {
  const styles = useStyles();
  return (
    <Card>
      <Heading>{title}</Heading>
      {facts.map(({ icon, text, detail }) => (
        <View key={text} accessible style={styles.fact}>
          <Icon name={icon} tone={iconTone} />
          <Text variant="small" style={styles.text}>
            {text}
          </Text>
          {detail !== undefined && (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          )}
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  fact: { flexDirection: 'row', gap: space.md },
  text: { flex: 1 },
}));
