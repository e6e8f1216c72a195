import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '@/store/hooks';
import { selectSetAside, selectWaiting } from '@/store/outbox/outboxSlice';
import { selectSyncFailure, selectIsOffline } from '@/store/sync/syncSlice';
import { makeStyles } from '@/theme';
import { Icon } from './Icon';
import { SetAsideChanges } from './SetAsideChanges';
import { Text } from './Text';

/** Stands under a header, while the server is out of reach or a change can't get through to it. */
export function OfflineLine() {
  const setAside = useAppSelector(selectSetAside);
  return (
    <>
      <ConnectionLine />
      {setAside.length > 0 && <SetAsideChanges entries={setAside} />}
    </>
  );
}

function ConnectionLine() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useAppSelector(selectIsOffline);
  const hasFailed = useAppSelector(selectSyncFailure) !== null;
  const count = useAppSelector((state) => selectWaiting(state).length);
  if (!isOffline && !(hasFailed && count > 0)) return null;

  return (
    <View role="status" style={styles.line}>
      <Icon name="cloud-offline-outline" size={16} tone="muted" />
      <Text variant="caption" tone="muted" style={styles.words}>
        {t(isOffline ? 'common.offline' : 'common.waiting', { count })}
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
