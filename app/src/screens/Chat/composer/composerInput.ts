import type { TextInput, TextInputProps } from 'react-native';

/** On a phone the field grows by itself, and Return starts a new line. */
export const composerInputProps: (send: () => void) => TextInputProps = () => ({});

export const focusAtEnd = (input: TextInput) => input.focus();
