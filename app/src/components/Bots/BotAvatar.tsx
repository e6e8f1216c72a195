import type { Bot } from '@lorefinch/core';
import { View } from 'react-native';
import { Icon } from '@/components/ui/content/Icon';
import { makeStyles } from '@/theme';
import { iconTone } from './iconTone';

interface BotAvatarProps {
  bot: Pick<Bot, 'colour' | 'icon'>;
  size?: number;
  /** Draws a ring of the bot's colour around it. */
  ringed?: boolean;
}

export function BotAvatar({ bot, size = 52, ringed }: BotAvatarProps) {
  const styles = useStyles();
  const disc = (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: bot.colour }]}>
      <Icon name={bot.icon} size={Math.round(size / 2)} tone={iconTone(bot.colour)} />
    </View>
  );
  return ringed ? <View style={[styles.ring, { borderColor: bot.colour }]}>{disc}</View> : disc;
}

const useStyles = makeStyles(({ radius, space }) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  ring: { padding: space.xs, borderWidth: 2, borderRadius: radius.pill },
}));
