import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Heading } from '../content/Heading';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Button, type ButtonProps } from '../controls/Button';

interface CardHeadingProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  link?: Pick<ButtonProps, 'label' | 'aria-label' | 'onPress'>;
}

/** A card's first line, with a link at its far end. */
export function CardHeading({ title, subtitle, icon, link }: CardHeadingProps) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      {icon && <Icon name={icon} size={18} tone="brand" />}
      <View style={styles.titles}>
        <Heading numberOfLines={2}>{title}</Heading>
        {subtitle !== undefined && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {link && <Button flush variant="link" {...link} />}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  titles: { flex: 1 },
}));
