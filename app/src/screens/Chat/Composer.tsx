import { isBlank, isLongerThan, MAX_LENGTH } from '@lorefinch/core';
import { useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { LengthCounter } from '@/components/LengthCounter';
import { useDraft } from '@/hooks/useDraft';
import { selectIsAtLimit, selectIsReplying } from '@/store/chat/chatSelectors';
import { sendMessage } from '@/store/chat/turnThunks';
import { messageDraftId } from '@/store/drafts';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { makeStyles, useTheme } from '@/theme';
import { composerInputProps } from './composerInput';
import { SendButton } from './SendButton';

// Stop takes the place of Send, so it waits out the second half of a double tap.
const DOUBLE_TAP_MS = 500;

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
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const isReplying = useAppSelector((state) => selectIsReplying(state, botId));
  const isAtLimit = useAppSelector(selectIsAtLimit);
  const input = useRef<TextInput>(null);
  const [draft, setDraft] = useDraft(messageDraftId(botId), botId);
  const [hasJustSent, setJustSent] = useState(false);
  const [isFocused, setFocused] = useState(false);
  const text = draft.trim();
  const canSend =
    !isBlank(text) && !isReplying && !isAtLimit && !isLongerThan(text, MAX_LENGTH.message);

  useImperativeHandle(ref, () => ({
    append: (added) => {
      setDraft(text ? `${text}\n\n${added}` : added);
      input.current?.focus();
    },
    clear: () => setDraft(''),
  }));

  useEffect(() => {
    if (!hasJustSent) return;
    const timer = setTimeout(() => setJustSent(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [hasJustSent]);

  const send = () => {
    if (!canSend || intercept(text)) return;
    void dispatch(sendMessage(botId, text));
    setDraft('');
    setJustSent(true);
  };
  // Handed over in a ref, so that a keystroke doesn't render the button.
  const latestSend = useRef(send);
  useImperativeHandle(latestSend, () => send);
  const { style, ...platformProps } = composerInputProps(send);

  return (
    <View testID="composer" style={styles.composer}>
      <LengthCounter text={draft} limit={MAX_LENGTH.message} />
      <View style={[styles.pill, isAtLimit ? styles.idle : isFocused && styles.focused]}>
        <TextInput
          {...platformProps}
          ref={input}
          multiline
          readOnly={isAtLimit}
          aria-disabled={isAtLimit}
          aria-label={t('chat.message')}
          placeholder={t('chat.placeholder')}
          placeholderTextColor={colors.muted}
          value={draft}
          onChangeText={setDraft}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, style]}
        />
        <SendButton
          botId={botId}
          isReplying={isReplying}
          disabled={isReplying ? hasJustSent : !canSend}
          send={latestSend}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, size, typography }) => ({
  composer: { gap: space.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    padding: space.xs,
    paddingStart: space.lg,
    borderRadius: 27,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brand },
  input: {
    ...typography.input,
    flex: 1,
    minHeight: size.target,
    maxHeight: 160,
    paddingVertical: space.md,
    color: colors.text,
  },
  idle: { opacity: 0.55 },
}));
