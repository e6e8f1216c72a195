import type { BotStyle } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/controls/Chip';
import { selectCanAsk, selectIsAtLimit } from '@/store/chat/chatSelectors';
import { sendMessage } from '@/store/chat/turnThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useStyles } from './Thread.styles';

export function FollowUps({ botId, botStyle }: { botId: string; botStyle: BotStyle }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const canAsk = useAppSelector((state) => selectCanAsk(state, botId));
  // With the limit's notice below them, they would push the last reply off a small screen.
  if (useAppSelector(selectIsAtLimit)) return null;

  return (
    <View style={styles.followUps}>
      {Object.values(t(`chat.followUps.${botStyle}`, { returnObjects: true })).map((text) => (
        <Chip
          key={text}
          quiet
          label={text}
          disabled={!canAsk}
          onPress={() => void dispatch(sendMessage(botId, text))}
        />
      ))}
    </View>
  );
}
