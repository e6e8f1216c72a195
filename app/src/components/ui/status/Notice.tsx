import { useAnnouncement } from '@/hooks/useAnnouncement';
import { makeStyles } from '@/theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { FadeIn } from '../motion/FadeIn';

const KINDS = {
  error: { role: 'alert', icon: 'alert-circle', tone: 'wrong' },
  info: { role: 'status', icon: 'information-circle', tone: 'brand' },
  offline: { role: 'status', icon: 'cloud-offline-outline', tone: 'brand' },
} as const;

interface NoticeProps {
  /** With no message, nothing shows. */
  message: string | undefined;
  kind?: keyof typeof KINDS;
}

/** A message about a whole form or screen, which stays until its cause is gone. */
export function Notice({ message, kind = 'error' }: NoticeProps) {
  const styles = useStyles();
  useAnnouncement(message);
  if (message === undefined) return null;

  const { role, icon, tone } = KINDS[kind];
  return (
    <FadeIn role={role} style={[styles.notice, styles[tone]]}>
      <Icon name={icon} size={22} tone={tone} />
      <Text variant="small" tone={tone} style={styles.message}>
        {message}
      </Text>
    </FadeIn>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.button },
  wrong: { backgroundColor: colors.wrongTint },
  brand: { backgroundColor: colors.brandTint },
  message: { flex: 1 },
}));
