import { isBlank, type Bot, type Message } from '@lorefinch/core';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { replyWords } from '@/components/RichText/plainText';
import { Text } from '@/components/ui/content/Text';
import { Touchable } from '@/components/ui/controls/Touchable';
import { SearchField } from '@/components/ui/fields/SearchField';
import { ListCard } from '@/components/ui/layout/ListCard';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { Notice } from '@/components/ui/status/Notice';
import { failureText, formatWhen, messageText } from '@/i18n';
import { toFailure, type FailureCode } from '@/services/failure';
import { searchChat } from '@/store/chat/threadThunks';
import { useAppDispatch } from '@/store/hooks';
import { makeStyles } from '@/theme';
import { excerptAround } from './excerpt';

const MAX_RESULTS = 30;
const TYPING_PAUSE_MS = 150;

interface Search {
  query: string;
  messages: Message[];
  failure?: FailureCode;
}

/** The latest search that has finished. */
function useSearch(botId: string, query: string): Search {
  const dispatch = useAppDispatch();
  const [search, setSearch] = useState<Search>({ query: '', messages: [] });

  useEffect(() => {
    let isWanted = true;
    const finish = (messages: Message[], failure?: FailureCode) => {
      if (isWanted) setSearch({ query, messages, failure });
    };
    const timer = setTimeout(() => {
      if (isBlank(query)) {
        finish([]);
        return;
      }
      dispatch(searchChat(botId, query, MAX_RESULTS)).then(finish, (error: unknown) =>
        finish([], toFailure(error).code),
      );
    }, TYPING_PAUSE_MS);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [dispatch, botId, query]);

  return search;
}

interface SearchSheetProps {
  bot: Bot;
  onChoose: (messageId: string) => void;
  onClose: () => void;
}

export function SearchSheet({ bot, onChoose, onClose }: SearchSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const { query, messages, failure } = useSearch(bot.id, typed);

  const choose = (messageId: string) => {
    onClose();
    onChoose(messageId);
  };

  return (
    <Dialog visible tall title={t('chat.search.title')} onClose={onClose}>
      <SearchField autoFocus label={t('chat.search.title')} value={typed} onChangeText={setTyped} />
      <Notice message={failure && failureText(failure)} />
      {messages.length > 0 && (
        <ListCard role="group" aria-label={t('chat.search.results')}>
          {messages.map((message) => (
            <Touchable
              key={message.id}
              feedback="wash"
              onPress={() => choose(message.id)}
              style={styles.result}
            >
              <View style={styles.byline}>
                <Text variant="label" numberOfLines={1} style={styles.author}>
                  {message.role === 'bot' ? bot.name : t('chat.search.you')}
                </Text>
                <Text variant="caption" tone="muted">
                  {formatWhen(message.createdAt)}
                </Text>
              </View>
              <Excerpt message={message} query={query} />
            </Touchable>
          ))}
        </ListCard>
      )}
      <Text aria-live="polite" variant="small" tone="muted" centered>
        {messages.length === 0 &&
          !failure &&
          t(isBlank(query) ? 'chat.search.hint' : 'chat.search.noMatch')}
        {messages.length === MAX_RESULTS && t('chat.search.more', { count: MAX_RESULTS })}
      </Text>
    </Dialog>
  );
}

const Excerpt = memo(function Excerpt({ message, query }: { message: Message; query: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const text =
    message.role === 'bot'
      ? replyWords({ ...message, text: messageText(message, t) })
      : message.text;
  const { before, match, after } = excerptAround(text, query);
  return (
    <Text variant="small" tone="muted">
      {before}
      <Text variant="label" tone="streak" style={styles.match}>
        {match}
      </Text>
      {after}
    </Text>
  );
});

const useStyles = makeStyles(({ colors, space, radius }) => ({
  result: { padding: space.md, borderRadius: radius.button },
  byline: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  author: { flex: 1 },
  match: { backgroundColor: colors.streakTint },
}));
