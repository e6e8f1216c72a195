import { useTranslation } from 'react-i18next';
import { BrandGradient } from '@/components/ui/content/BrandGradient';
import { Icon } from '@/components/ui/content/Icon';
import { DOUBLE_TAP_MS } from '@/components/ui/controls/TapGuard';
import { Touchable } from '@/components/ui/controls/Touchable';
import { useHasLasted } from '@/hooks/useHasLasted';
import { stopReply } from '@/store/chat/turnThunks';
import { useAppDispatch } from '@/store/hooks';
import { makeStyles, radius } from '@/theme';

interface SendButtonProps {
  botId: string;
  /** Turns the button into Stop. */
  isReplying: boolean;
  canSend: boolean;
  onSend: () => void;
}

export function SendButton({ botId, isReplying, canSend, onSend }: SendButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  // Stop takes the place of Send, so it waits out the second half of a double tap.
  const canStop = useHasLasted(isReplying, DOUBLE_TAP_MS);
  const disabled = !(isReplying ? canStop : canSend);

  return (
    <Touchable
      aria-label={t(isReplying ? 'chat.stop' : 'chat.send')}
      disabled={disabled}
      onPress={() => (isReplying ? dispatch(stopReply(botId)) : onSend())}
      style={[styles.action, !isReplying && disabled && styles.disabled]}
    >
      <BrandGradient borderRadius={radius.pill} />
      <Icon name={isReplying ? 'stop' : 'arrow-up'} size={isReplying ? 18 : 22} tone="onBrand" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ size, disabled }) => ({
  action: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disabled,
}));
