import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from './RichText.styles';

interface SidewaysProps {
  holds: 'code' | 'formula' | 'table';
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Fills the line, and scrolls what is wider than it. */
export function Sideways({ holds, children, contentStyle }: SidewaysProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      role="group"
      aria-label={t(`richText.${holds}`)}
      tabIndex={0}
      style={styles.sideways}
      contentContainerStyle={[styles.grow, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}
