import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Icon } from '../content/Icon';
import { IconButton } from '../controls/IconButton';
import { Input } from './Input';
import { useLateFocus } from './useLateFocus';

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
  const input = useLateFocus(autoFocus);
  const [isFocused, setFocused] = useState(false);

  const clear = () => {
    onChangeText('');
    input.current?.focus();
  };

  return (
    <View style={[styles.box, isFocused && styles.focused]}>
      <Icon name="search" size={18} tone="muted" />
      <Input
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocusChange={setFocused}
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

const useStyles = makeStyles(({ colors, space, radius }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
  focused: { boxShadow: `inset 0 0 0 2px ${colors.brandText}` },
  input: { flex: 1, paddingHorizontal: space.sm },
}));
