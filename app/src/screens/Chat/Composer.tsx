import { isBlank, isLongerThan, MAX_LENGTH } from '@lorefinch/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { BrandGradient } from '@/components/BrandGradient';
import { Icon } from '@/components/Icon';
import { LengthCounter } from '@/components/LengthCounter';
import { Touchable } from '@/components/Touchable';
import { selectIsReplying } from '@/store/chat/chatSelectors';
import { sendMessage, stopReply } from '@/store/chat/turnThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { makeStyles, radius, useTheme } from '@/theme';
import { composerInputProps } from './composerInput';

export function Composer({ botId }: { botId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const isReplying = useAppSelector((state) => selectIsReplying(state, botId));
  const [draft, setDraft] = useState('');
  const [isFocused, setFocused] = useState(false);
  const text = draft.trim();
  const canSend = !isBlank(text) && !isReplying && !isLongerThan(text, MAX_LENGTH.message);

  const send = () => {
    if (!canSend) return;
    void dispatch(sendMessage(botId, text));
    setDraft('');
  };
  const { style, ...platformProps } = composerInputProps(send);

  return (
    <>
      <LengthCounter text={draft} limit={MAX_LENGTH.message} />
      <View style={[styles.pill, isFocused && styles.focused]}>
        <TextInput
          {...platformProps}
          multiline
          aria-label={t('chat.message')}
          placeholder={t('chat.placeholder')}
          placeholderTextColor={colors.muted}
          value={draft}
          onChangeText={setDraft}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, style]}
        />
        <Touchable
          aria-label={t(isReplying ? 'chat.stop' : 'chat.send')}
          disabled={!isReplying && !canSend}
          onPress={isReplying ? () => dispatch(stopReply(botId)) : send}
          style={[styles.action, !isReplying && !canSend && styles.idle]}
        >
          <BrandGradient borderRadius={radius.pill} />
          <Icon
            name={isReplying ? 'stop' : 'arrow-up'}
            size={isReplying ? 18 : 22}
            tone="onBrand"
          />
        </Touchable>
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, space, size, typography }) => ({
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
  action: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  idle: { opacity: 0.55 },
}));
