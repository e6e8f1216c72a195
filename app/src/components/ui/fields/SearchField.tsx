import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { Icon } from '../content/Icon';
import { IconButton } from '../controls/IconButton';

interface SearchFieldProps {
  /** The placeholder, and the name that a screen reader gives the field. */
  label: string;
  value: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, autoFocus, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const input = useRef<TextInput>(null);
  const [isFocused, setFocused] = useState(false);

  // A frame late, so that a dialog around the field first notes where the focus came from.
  useEffect(() => {
    if (!autoFocus) return;
    const frame = requestAnimationFrame(() => input.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [autoFocus]);

  const clear = () => {
    onChangeText('');
    input.current?.focus();
  };

  return (
    <View style={[styles.box, isFocused && styles.focused]}>
      <Icon name="search" size={18} tone="muted" />
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          size={18}
          tone="muted"
          onPress={clear}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size, typography }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
  focused: { boxShadow: `inset 0 0 0 2px ${colors.brandText}` },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: space.sm,
    color: colors.text,
  },
}));
