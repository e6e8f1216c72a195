import { isLongerThan, MAX_LENGTH } from '@lorefinch/core';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Input } from '@/components/ui/fields/Input';
import { LengthCounter } from '@/components/ui/fields/LengthCounter';
import { selectIsAtLimit, selectIsReplying } from '@/store/chat/chatSelectors';
import { sendMessage } from '@/store/chat/turnThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { makeStyles } from '@/theme';
import { composerInputProps } from './composerInput';
import { SendButton } from './SendButton';
import { useMessageField } from './useMessageField';

export interface ComposerHandle {
  /** Adds text after whatever is already typed. */
  append: (text: string) => void;
  clear: () => void;
}

interface ComposerProps {
  botId: string;
  ref: Ref<ComposerHandle>;
  /** Returns true to take charge of a text, which then stays in the field unsent. */
  intercept: (text: string) => boolean;
}

export function Composer({ botId, ref, intercept }: ComposerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isReplying = useAppSelector((state) => selectIsReplying(state, botId));
  const isAtLimit = useAppSelector(selectIsAtLimit);
  const input = useRef<TextInput>(null);
  const field = useMessageField(botId, input);
  const [isFocused, setFocused] = useState(false);
  const canSend =
    !field.isBlank &&
    !isReplying &&
    !isAtLimit &&
    !isLongerThan(field.countedText.trim(), MAX_LENGTH.message);

  useImperativeHandle(ref, () => field);

  const send = () => {
    const text = field.read().trim();
    if (!canSend || !text || intercept(text)) return;
    void dispatch(sendMessage(botId, text));
    field.clear();
  };
  const { style, ...platformProps } = composerInputProps(send);

  return (
    <View testID="composer" style={styles.composer}>
      <LengthCounter text={field.countedText} limit={MAX_LENGTH.message} />
      <View style={[styles.pill, isAtLimit ? styles.disabled : isFocused && styles.focused]}>
        <Input
          key={field.key}
          {...platformProps}
          {...field.props}
          ref={input}
          multiline
          readOnly={isAtLimit}
          aria-disabled={isAtLimit}
          aria-label={t('chat.message')}
          placeholder={t('chat.placeholder')}
          onFocusChange={setFocused}
          style={[styles.input, style]}
        />
        <SendButton botId={botId} isReplying={isReplying} canSend={canSend} onSend={send} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, size, outlined, disabled }) => ({
  composer: { gap: space.sm },
  pill: {
    ...outlined,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    padding: space.xs,
    paddingStart: space.lg,
    // Follows the curve of the button inside it, however many lines the text has.
    borderRadius: size.target / 2 + space.xs,
  },
  focused: { borderColor: colors.brandText },
  input: { flex: 1, maxHeight: 160, paddingVertical: space.md },
  disabled,
}));
