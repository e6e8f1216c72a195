import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Touchable } from '@/components/ui/controls/Touchable';
import { makeStyles } from '@/theme';

interface LessonBannerProps {
  icon: IconName;
  title: string;
  detail: string;
  action: string;
  onPress: () => void;
}

/** A lesson's next step, under a chat's header. It can be hidden until the chat is next opened. */
export function LessonBanner({ icon, title, detail, action, onPress }: LessonBannerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isHidden, setHidden] = useState(false);
  if (isHidden) return null;

  return (
    <View style={styles.banner}>
      <Touchable onPress={onPress} style={styles.opener}>
        <Icon name={icon} size={20} tone="brand" />
        <View style={styles.words}>
          <Text variant="captionStrong" tone="brand">
            {title}
          </Text>
          <Text variant="small" numberOfLines={1}>
            {detail}
          </Text>
        </View>
        <Text variant="label" tone="brand">
          {action}
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        label={t('lesson.hideBanner')}
        size={18}
        tone="muted"
        onPress={() => setHidden(true)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.gutter,
    marginBottom: space.xs,
    borderRadius: radius.button,
    backgroundColor: colors.brandTint,
  },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingStart: space.md,
    borderRadius: radius.button,
  },
  words: { flex: 1 },
}));
