import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Icon, type IconName } from './Icon';

/** An icon on a tinted square, which leads a row or a card. */
export function IconTile({ icon, filled }: { icon: IconName; filled?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, filled && styles.filled]}>
      <Icon name={icon} size={22} tone={filled ? 'onBrand' : 'brand'} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  tile: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.brandTint,
  },
  filled: { backgroundColor: colors.brand },
}));
