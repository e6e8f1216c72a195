import { View } from 'react-native';
import { BotAvatar } from '@/components/Bots/BotAvatar';
import { Mark } from '@/components/ui/content/Mark';
import { starterBot } from '@/config/starters';
import { useStyles } from './Home.styles';

export function Emblem() {
  const styles = useStyles();
  return (
    <View style={styles.emblem}>
      <BotAvatar bot={starterBot('biology')} size={48} />
      <Mark size={80} />
      <BotAvatar bot={starterBot('algebra')} size={48} />
    </View>
  );
}
