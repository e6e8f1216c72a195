import { View } from 'react-native';
import { ListCard } from '@/components/ui/layout/ListCard';
import { Skeleton } from '@/components/ui/status/Skeleton';
import { useStyles } from './Home.styles';

const NAME_WIDTHS = ['45%', '60%', '35%', '50%'] as const;

export function BotListSkeleton() {
  const styles = useStyles();
  return (
    <ListCard>
      {NAME_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <Skeleton width={52} height={52} />
          <View style={styles.skeletonLines}>
            <Skeleton width={width} height={14} />
            <Skeleton width="85%" height={10} />
          </View>
        </View>
      ))}
    </ListCard>
  );
}
