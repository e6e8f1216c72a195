import type { Bot } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { BotAvatar } from '@/components/Bots/BotAvatar';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { Touchable } from '@/components/ui/controls/Touchable';
import { FadeIn } from '@/components/ui/motion/FadeIn';
import { useIsShort } from '@/hooks/useIsShort';
import { selectCanAsk } from '@/store/chat/chatSelectors';
import { sendMessage } from '@/store/chat/turnThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { makeStyles } from '@/theme';
import { useStyles as useChatStyles } from './Thread.styles';

/** The empty chat. It is written here, so it costs no AI call until an opener is tapped. */
export function Greeting({ bot }: { bot: Bot }) {
  const { t } = useTranslation();
  const [styles, chat] = [useStyles(), useChatStyles()];
  const dispatch = useAppDispatch();
  const canAsk = useAppSelector((state) => selectCanAsk(state, bot.id));
  const isShort = useIsShort();
  const { level, subject } = bot;
  const course = level ? t('chat.course', { level, subject }) : subject;

  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <FadeIn style={chat.thread}>
        {!isShort && (
          <View style={styles.avatar}>
            <BotAvatar bot={bot} size={92} ringed />
          </View>
        )}
        <View style={[chat.bubble, chat.reply, styles.words]}>
          <Text>{t(`chat.greeting.${bot.style}`, { course })}</Text>
        </View>
        {Object.values(t(`chat.openers.${bot.style}`, { returnObjects: true })).map((text) => (
          <Touchable
            key={text}
            disabled={!canAsk}
            style={[styles.opener, !canAsk && styles.disabled]}
            onPress={() => void dispatch(sendMessage(bot.id, text))}
          >
            <Text variant="small" style={styles.openerText}>
              {text}
            </Text>
            <Icon name="arrow-forward" size={16} tone="brand" />
          </Touchable>
        ))}
        <Text variant="caption" tone="muted" centered>
          {t('chat.mayBeWrong')}
        </Text>
      </FadeIn>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space, outlined, row, disabled }) => ({
  avatar: { alignItems: 'center', paddingTop: space.xxl, paddingBottom: space.md },
  words: { alignSelf: 'stretch', maxWidth: '100%' },
  opener: { ...row, ...outlined, paddingHorizontal: space.lg },
  disabled,
  openerText: { flex: 1 },
}));
