import type { ArtefactRequest, Bot } from '@lorefinch/core';
import { useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ClearOfToasts } from '@/components/ui/overlays/Toast';
import { selectThread } from '@/store/chat/threadsSlice';
import { sendMessage } from '@/store/chat/turnThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { makeStyles } from '@/theme';
import { ArtefactChips } from './artefacts/ArtefactChips';
import { readRequest, type Wish } from './artefacts/readRequest';
import { RequestSheet } from './artefacts/RequestSheet';
import { useChatTopic } from './artefacts/useChatTopic';
import { useLinkedQuiz } from './artefacts/useLinkedQuiz';
import { useOpenArrivingQuiz } from './artefacts/useOpenArrivingQuiz';
import { Composer, type ComposerHandle } from './composer/Composer';
import { LimitNotice } from './composer/LimitNotice';

interface ChatFooterProps {
  bot: Bot;
  composer: RefObject<ComposerHandle | null>;
}

/** The ways to ask. A chip and a typed request for an artefact open the same sheet. */
export function ChatFooter({ bot, composer }: ChatFooterProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const chatTopic = useChatTopic(bot);
  // The sheet waits for the messages, since its topic is read from them.
  const isLoaded = useAppSelector((state) => selectThread(state, bot.id).isOpen);
  const [sheet, setSheet] = useState<{ wish: Wish; typed?: string }>();
  const close = () => setSheet(undefined);
  useOpenArrivingQuiz(bot.id);

  const open = (wish: Wish, typed?: string) => {
    Keyboard.dismiss();
    setSheet({ wish, typed });
  };

  useLinkedQuiz((topic) => open({ artefactType: 'quiz', topic }));

  const intercept = (text: string) => {
    const wish = readRequest(text, t('artefacts.cues', { returnObjects: true }));
    if (wish) open(wish, text);
    return wish !== undefined;
  };

  const send = (text: string, request?: ArtefactRequest) => {
    void dispatch(sendMessage(bot.id, text, request));
    if (sheet?.typed) composer.current?.clear();
    close();
  };

  return (
    <>
      <ClearOfToasts style={styles.footer}>
        <LimitNotice />
        <ArtefactChips botId={bot.id} onChoose={(artefactType) => open({ artefactType })} />
        <Composer ref={composer} botId={bot.id} intercept={intercept} />
      </ClearOfToasts>
      {sheet && isLoaded && (
        <RequestSheet
          wish={{ ...sheet.wish, topic: sheet.wish.topic ?? chatTopic() }}
          typed={sheet.typed}
          onSend={send}
          onClose={close}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({ footer: { gap: space.sm } }));
