import type { TextInput, TextInputProps, TextStyle } from 'react-native';

// Safari ends a composition before it reports the Enter that confirmed it, under this code.
const COMPOSITION_KEY_CODE = 229;

type Key = Pick<KeyboardEvent, 'key' | 'shiftKey' | 'isComposing'> & { keyCode: number };

/** The field grows with its text. Where there is a real keyboard, Enter sends. */
export const composerInputProps = (send: () => void): TextInputProps => ({
  numberOfLines: 1,
  style: { fieldSizing: 'content' } as TextStyle,
  onKeyPress: (event) => {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as Key;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === COMPOSITION_KEY_CODE) return;
    if (matchMedia('(pointer: coarse)').matches) return;
    event.preventDefault();
    send();
  },
});

export function focusAtEnd(input: TextInput) {
  const area = input as unknown as HTMLTextAreaElement;
  area.setSelectionRange(area.value.length, area.value.length);
  area.focus();
}
