import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { makeStyles, useTheme } from '@/theme';

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** For the box around the input, which shows the focus. */
  onFocusChange: (isFocused: boolean) => void;
}

/** The bare input inside every field, in the theme's type and colours. */
export function Input({ onFocusChange, onFocus, onBlur, style, ...props }: InputProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <TextInput
      {...props}
      placeholderTextColor={colors.muted}
      onFocus={(event) => {
        onFocusChange(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        onFocusChange(false);
        onBlur?.(event);
      }}
      style={[styles.input, style]}
    />
  );
}

const useStyles = makeStyles(({ colors, size, typography }) => ({
  input: { ...typography.input, minWidth: 0, minHeight: size.target, color: colors.text },
}));
