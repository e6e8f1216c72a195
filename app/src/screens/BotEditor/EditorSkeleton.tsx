import { View } from 'react-native';
import { Skeleton } from '@/components/ui/status/Skeleton';
import { useStyles } from './BotEditor.styles';

export function EditorSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.skeleton}>
      <Skeleton width={72} height={72} />
      <Skeleton height={188} />
      <Skeleton height={220} />
    </View>
  );
}
