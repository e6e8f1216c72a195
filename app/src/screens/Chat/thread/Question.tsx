import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { Button } from '@/components/ui/controls/Button';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useToast } from '@/hooks/useToast';
import { failureText } from '@/i18n';
import type { FailureCode } from '@/services/failure';
import { selectCanAsk } from '@/store/chat/chatSelectors';
import type { Exchange } from '@/store/chat/exchanges';
import { sendTurn, withdrawMessage } from '@/store/chat/turnThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsOffline } from '@/store/sync/syncSlice';
import type { ComposerHandle } from '../composer/Composer';
import { useStyles } from './Thread.styles';

export interface QuestionProps extends Exchange {
  botId: string;
  isLast: boolean;
  composer: RefObject<ComposerHandle | null>;
}

export function Question(props: QuestionProps) {
  const styles = useStyles();
  const hasFailed = props.state === 'failed';

  return (
    <>
      <View style={[styles.bubble, styles.own, hasFailed && styles.unsent]}>
        <Text selectable tone={hasFailed ? 'default' : 'onBrand'}>
          {props.text}
        </Text>
      </View>
      {hasFailed && <Failed {...props} />}
    </>
  );
}

/** A lost connection is told of once, under the last message, and as past once it is back. */
function useCause(code: FailureCode | undefined, isLast: boolean) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  if (code !== 'network') return code && failureText(code);
  if (!isLast) return undefined;
  return isOffline ? failureText(code) : t('chat.wasOffline');
}

function Failed({ botId, id, text, request, failure, isLocal, isLast, composer }: QuestionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showFailure = useFailureToast();
  const canAsk = useAppSelector((state) => selectCanAsk(state, botId));
  const cause = useCause(failure ?? (request ? 'artefact_failed' : undefined), isLast);

  const edit = () => {
    composer.current?.append(text);
    dispatch(withdrawMessage(id)).catch(showFailure);
  };

  const remove = () => {
    dispatch(withdrawMessage(id)).then((undo) => {
      const action = { label: t('common.undo'), onPress: () => void undo().catch(showFailure) };
      showToast({ message: t('chat.removed'), action });
    }, showFailure);
  };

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
          disabled={!canAsk}
          onPress={() => void dispatch(sendTurn({ id, botId, text, request }))}
        />
        {isLocal && <Button variant="link" label={t('chat.editFailed')} onPress={edit} />}
        {isLocal && <Button variant="link" label={t('chat.removeFailed')} onPress={remove} />}
      </View>
      {cause && (
        <Text variant="caption" tone="muted" style={styles.cause}>
          {cause}
        </Text>
      )}
    </View>
  );
}
