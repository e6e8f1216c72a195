import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { OpenCitationContext } from '@/components/RichText/CitationMark';
import { withoutCitations } from '@/components/RichText/parse/citations';
import { RichText } from '@/components/RichText/RichText';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { useLongPress } from '@/components/ui/controls/useLongPress';
import { IsLayingOutContext } from '@/components/ui/lazy/lazyModule';
import { useCached } from '@/hooks/useCached';
import { refusalText } from '@/i18n';
import type { Exchange } from '@/store/chat/exchanges';
import { selectLiveTurn } from '@/store/chat/repliesSlice';
import { useAppSelector } from '@/store/hooks';
import { Citations } from './Citations';
import { ReplyActions } from './ReplyActions';
import { useStyles } from './Thread.styles';
import { TypingDots } from './TypingDots';
import { useCitations } from './useCitations';

export function Answer({
  botId,
  state,
  replyId,
  replyText,
  stopped,
  refusal,
}: Exchange & { botId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const [openedCitation, openCitation] = useState<number>();
  // The buttons don't hold up the words. They wait for the notes, which tell if this reply is saved.
  const notes = useCached('notes', botId);
  const hasButtons = !use(IsLayingOutContext) && notes.phase !== 'reading';
  const citations = useCitations(botId, replyId);
  const longPress = useLongPress(replyId ? () => setMenuOpen(true) : undefined);
  const text = useAppSelector(
    (store) => (state === 'live' ? selectLiveTurn(store, botId)?.replyText : replyText),
    // The turn ends a render before the list says so. Losing its text would rebuild the whole reply.
    (shown, next) => shown === next || (state === 'live' && next === undefined),
  );

  if (typeof refusal === 'string') {
    return (
      <View role="note" style={styles.refusal}>
        <Icon name="information-circle-outline" size={22} tone="muted" />
        <Text variant="small" tone="muted" style={styles.shrinks}>
          {refusalText(refusal, t)}
        </Text>
      </View>
    );
  }

  return (
    <>
      {(Boolean(text) || state !== 'done') && (
        <Pressable
          {...longPress}
          accessible={false}
          tabIndex={-1}
          style={[styles.bubble, styles.reply, styles.holdable]}
        >
          <OpenCitationContext value={openCitation}>
            {text ? (
              <RichText
                text={text}
                streaming={state === 'live'}
                cited={replyId ? citations : 'unknown'}
              />
            ) : (
              <TypingDots />
            )}
          </OpenCitationContext>
        </Pressable>
      )}
      {citations.length > 0 && (
        <Citations citations={citations} opened={openedCitation} onOpen={openCitation} />
      )}
      {state === 'done' && (
        <View style={[styles.actions, Boolean(replyId && text) && styles.buttonRow]}>
          {hasButtons && replyId && text ? (
            <ReplyActions
              botId={botId}
              id={replyId}
              text={withoutCitations(text, citations)}
              isMenuOpen={isMenuOpen}
              onCloseMenu={() => setMenuOpen(false)}
            />
          ) : null}
          {stopped && (
            <Text variant="caption" tone="muted">
              {t(text ? 'chat.stopped' : 'chat.noReply')}
            </Text>
          )}
        </View>
      )}
    </>
  );
}
