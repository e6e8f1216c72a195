import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';

const LEAVE_ICONS = { back: 'chevron-back', close: 'close' } as const;
// Any larger, and the one line would lose its end, such as a question's number.
const MAX_LINE_SCALE = 1.3;

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** The big title of a tab. */
  large?: boolean;
  /** Brings up the button that leaves the screen. */
  onBack?: () => void;
  backKind?: keyof typeof LEAVE_ICONS;
  /** Stands before the title, as a bot's avatar does. */
  leading?: ReactNode;
  /** Stands at the far end: icon buttons, or a badge beside a large title. */
  trailing?: ReactNode;
}

export function Header({
  title,
  subtitle,
  large,
  onBack,
  backKind = 'back',
  leading,
  trailing,
}: HeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const compactVariant = subtitle === undefined ? 'heading' : 'bodyStrong';

  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon={LEAVE_ICONS[backKind]}
          label={t(`common.${backKind}`)}
          onPress={onBack}
          style={styles.back}
        />
      )}
      {leading}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={large ? 'display' : compactVariant}
          numberOfLines={large ? 2 : 1}
          maxFontSizeMultiplier={large ? undefined : MAX_LINE_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LINE_SCALE}
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[styles.trailing, !large && styles.iconButtons]}>{trailing}</View>
    </View>
  );
}

// The negative margins line an icon up with the gutter, while its larger target reaches past it.
const useStyles = makeStyles(({ space, size }) => ({
  header: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  back: { marginHorizontal: -space.md },
  titles: { flex: 1 },
  subtitle: { writingDirection: 'ltr' },
  trailing: { flexDirection: 'row', alignItems: 'center' },
  iconButtons: { marginEnd: -space.sm },
}));
