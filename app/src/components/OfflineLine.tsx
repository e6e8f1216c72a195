import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '@/store/hooks';
import { selectIsOffline } from '@/store/sync/syncSlice';
import { makeStyles } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** One quiet line under a header, shown while the server is out of reach. */
export function OfflineLine() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useAppSelector(selectIsOffline);
  if (!isOffline) return null;

  return (
    <View role="status" style={styles.line}>
      <Icon name="cloud-offline-outline" size={16} tone="muted" />
      <Text variant="caption" tone="muted" style={styles.words}>
        {t('common.offline')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    marginBottom: space.xs,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
    backgroundColor: colors.inset,
  },
  words: { flexShrink: 1 },
}));
