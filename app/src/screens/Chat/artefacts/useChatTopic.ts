import { BOT_STYLES, type Bot } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { selectExchanges } from '@/store/chat/exchanges';
import { useAppStore } from '@/store/hooks';
import { readRequest } from './readRequest';
import { topicOfMessage } from './topic';

/** Gives the latest topic that the learner named in this chat, or else the bot's subject. */
export function useChatTopic(bot: Bot) {
  const { t } = useTranslation();
  const store = useAppStore();

  return () => {
    const cues = t('artefacts.cues', { returnObjects: true });
    const suggestions = BOT_STYLES.flatMap((style) => [
      ...Object.values(t(`chat.openers.${style}`, { returnObjects: true })),
      ...Object.values(t(`chat.followUps.${style}`, { returnObjects: true })),
    ]);
    // Nothing was taught in answer to a failed message. A failed request's topic was chosen.
    const exchanges = selectExchanges(store.getState(), bot.id).filter(
      ({ state, request }) => state !== 'failed' || request,
    );
    for (const { text, request } of exchanges.reverse()) {
      const wish = request ?? readRequest(text, cues);
      const topic = wish ? wish.topic : topicOfMessage(text, cues);
      if (topic && !suggestions.includes(text)) return topic;
    }
    return bot.subject;
  };
}
