import { View } from 'react-native';
import { Skeleton } from '@/components/ui/status/Skeleton';
import { useStyles } from './Thread.styles';

export function ThreadSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.thread}>
      <Skeleton width="45%" height={44} style={[styles.bubble, styles.atEnd]} />
      <Skeleton width="85%" height={140} style={styles.bubble} />
    </View>
  );
}
