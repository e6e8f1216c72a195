import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { useTheme } from '@/theme';
import { useStyles } from './Sources.styles';

interface SourceLabelProps {
  name: string;
  detail: string;
  icon: IconName;
  isBusy?: boolean;
  isFaulty?: boolean;
  children?: ReactNode;
}

export function SourceLabel({ name, detail, icon, isBusy, isFaulty, children }: SourceLabelProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <>
      <View style={[styles.tile, isFaulty && styles.faultyTile]}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.brandText} />
        ) : (
          <Icon name={icon} size={22} tone={isFaulty ? 'wrong' : 'brand'} />
        )}
      </View>
      <View style={styles.fill}>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        <Text
          role={isFaulty ? 'alert' : undefined}
          variant="caption"
          tone={isFaulty ? 'wrong' : 'muted'}
        >
          {detail}
        </Text>
        {children}
      </View>
    </>
  );
}
