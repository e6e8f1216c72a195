import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandGradient } from '@/components/ui/content/BrandGradient';
import { Icon } from '@/components/ui/content/Icon';
import { Touchable } from '@/components/ui/controls/Touchable';
import { stopReply } from '@/store/chat/turnThunks';
import { useAppDispatch } from '@/store/hooks';
import { makeStyles, radius } from '@/theme';

// Stop takes the place of Send, so it waits out the second half of a double tap.
const DOUBLE_TAP_MS = 500;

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
  const [canStop, setCanStop] = useState(isReplying);
  if (canStop && !isReplying) setCanStop(false);
  const disabled = !(isReplying ? canStop : canSend);

  useEffect(() => {
    if (!isReplying) return;
    const timer = setTimeout(() => setCanStop(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isReplying]);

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
