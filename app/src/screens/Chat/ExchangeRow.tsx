import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { RichText } from '@/components/RichText/RichText';
import { Text } from '@/components/Text';
import { failureText } from '@/i18n';
import { selectIsReplying } from '@/store/chat/chatSelectors';
import type { Exchange } from '@/store/chat/exchanges';
import { selectLiveTurn } from '@/store/chat/repliesSlice';
import { sendMessage } from '@/store/chat/turnThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useStyles } from './Chat.styles';
import { TypingDots } from './TypingDots';

type ExchangeProps = Exchange & { botId: string };

export const ExchangeRow = memo(function ExchangeRow(props: ExchangeProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasFailed = props.state === 'failed';

  return (
    <View style={styles.exchange}>
      <View>
        <View style={[styles.bubble, styles.own, hasFailed && styles.unsent]}>
          <Text selectable tone={hasFailed ? 'default' : 'onBrand'}>
            {props.text}
          </Text>
        </View>
        {hasFailed && <Failed {...props} />}
      </View>
      <Reply {...props} />
      {props.stopped && (
        <View style={styles.remark}>
          <Icon name="stop-circle-outline" size={16} tone="muted" />
          <Text variant="caption" tone="muted">
            {t('chat.stopped')}
          </Text>
        </View>
      )}
      {typeof props.refusal === 'string' && (
        <View role="note" style={styles.refusal}>
          <Icon name="information-circle-outline" size={22} tone="muted" />
          <Text variant="small" tone="muted" style={styles.shrinks}>
            {props.refusal}
          </Text>
        </View>
      )}
    </View>
  );
});

function Reply({ botId, state, replyText }: ExchangeProps) {
  const styles = useStyles();
  const text = useAppSelector((store) =>
    state === 'live' ? selectLiveTurn(store, botId)?.replyText : replyText,
  );
  const isAwaited = state === 'live' || state === 'waiting';
  if (!text && !isAwaited) return null;
  return (
    <View style={[styles.bubble, styles.reply]}>
      {text ? <RichText text={text} /> : <TypingDots />}
    </View>
  );
}

function Failed({ botId, id, text, failure }: ExchangeProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isReplying = useAppSelector((state) => selectIsReplying(state, botId));

  return (
    <View role="alert">
      <View style={[styles.remark, styles.atEnd]}>
        <Icon name="alert-circle" size={16} tone="wrong" />
        <Text variant="caption" tone="wrong">
          {t('chat.failed')}
        </Text>
        <Button
          variant="link"
          label={t('chat.retry')}
          disabled={isReplying}
          onPress={() => void dispatch(sendMessage(botId, text, id))}
        />
      </View>
      {failure && (
        <Text variant="caption" tone="muted" style={styles.cause}>
          {failureText(failure)}
        </Text>
      )}
    </View>
  );
}
