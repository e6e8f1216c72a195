import { useId, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { Input } from './Input';
import { LengthCounter } from './LengthCounter';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  /** Brings up a counter near this length. Longer text is never cut off, so a paste loses nothing. */
  limit?: number;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  limit,
  secureTextEntry,
  style,
  ...input
}: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const noteId = useId();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  const hasError = error !== undefined;
  const note = error ?? hint;

  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {limit !== undefined && <LengthCounter text={input.value} limit={limit} />}
      </View>
      <View
        style={[
          styles.box,
          hasError && styles.invalid,
          isFocused && (hasError ? styles.focusedInvalid : styles.focused),
        ]}
      >
        <Input
          autoComplete="off"
          {...input}
          aria-label={label}
          aria-invalid={hasError}
          aria-describedby={note === undefined ? undefined : noteId}
          accessibilityHint={note}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocusChange={setFocused}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            size={20}
            tone="muted"
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
      </View>
      {note !== undefined && (
        <Text
          id={noteId}
          role={hasError ? 'alert' : undefined}
          variant="caption"
          tone={hasError ? 'wrong' : 'muted'}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, typography }) => ({
  field: { gap: space.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.background,
  },
  invalid: { borderColor: colors.wrong },
  focused: { borderColor: colors.brandText, boxShadow: `0 0 0 1px ${colors.brandText}` },
  focusedInvalid: { boxShadow: `0 0 0 1px ${colors.wrong}` },
  input: { flex: 1, paddingHorizontal: space.md, paddingVertical: space.sm },
  multiline: { ...typography.body, minHeight: 112, maxHeight: 240, textAlignVertical: 'top' },
}));
