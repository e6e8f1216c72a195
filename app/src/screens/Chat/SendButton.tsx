import { memo, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandGradient } from '@/components/BrandGradient';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { stopReply } from '@/store/chat/turnThunks';
import { useAppDispatch } from '@/store/hooks';
import { makeStyles, radius } from '@/theme';

interface SendButtonProps {
  botId: string;
  /** Turns the button into Stop. */
  isReplying: boolean;
  disabled: boolean;
  send: RefObject<() => void>;
}

export const SendButton = memo(function SendButton({
  botId,
  isReplying,
  disabled,
  send,
}: SendButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  return (
    <Touchable
      aria-label={t(isReplying ? 'chat.stop' : 'chat.send')}
      disabled={disabled}
      onPress={() => (isReplying ? dispatch(stopReply(botId)) : send.current())}
      style={[styles.action, !isReplying && disabled && styles.idle]}
    >
      <BrandGradient borderRadius={radius.pill} />
      <Icon name={isReplying ? 'stop' : 'arrow-up'} size={isReplying ? 18 : 22} tone="onBrand" />
    </Touchable>
  );
});

const useStyles = makeStyles(({ size }) => ({
  action: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  idle: { opacity: 0.55 },
}));
