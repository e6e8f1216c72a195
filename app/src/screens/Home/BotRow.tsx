import type { Bot } from '@lorefinch/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BotAvatar } from '@/components/Bots/BotAvatar';
import { Badge } from '@/components/ui/content/Badge';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Touchable } from '@/components/ui/controls/Touchable';
import { CardSlice } from '@/components/ui/layout/CardSlice';
import { useDeviceDate } from '@/hooks/useDeviceDate';
import { useIsCramped } from '@/hooks/useIsWide';
import { formatWhen } from '@/i18n';
import { useStyles } from './Home.styles';
import { usePreview } from './usePreview';

interface BotRowProps {
  bot: Bot;
  isFirst: boolean;
  isLast: boolean;
  isOpen: boolean;
  onOpen: (botId: string) => void;
  onMenu: (bot: Bot) => void;
}

export const BotRow = memo(function BotRow({
  bot,
  isFirst,
  isLast,
  isOpen,
  onOpen,
  onMenu,
}: BotRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const preview = usePreview(bot, t);
  const today = useDeviceDate();
  const isCramped = useIsCramped();
  const badge = bot.isLesson && <Badge label={t('lesson.title')} />;

  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <View>
        <Touchable
          aria-current={isOpen}
          feedback={isOpen ? 'dim' : 'wash'}
          onPress={() => onOpen(bot.id)}
          onLongPress={() => onMenu(bot)}
          style={[styles.row, isOpen && styles.openRow]}
        >
          <BotAvatar bot={bot} size={isCramped ? 40 : undefined} />
          <View style={styles.fill}>
            <View style={styles.nameLine}>
              <Text variant="bodyStrong" numberOfLines={isCramped ? 2 : 1} style={styles.name}>
                {bot.name}
              </Text>
              {!isCramped && badge}
              <Text variant="caption" tone="muted" style={styles.when}>
                {formatWhen(bot.lastUsedAt, today)}
              </Text>
            </View>
            <View style={styles.previewLine}>
              {isCramped && badge}
              {preview.tone === 'wrong' && <Icon name="alert-circle" size={16} tone="wrong" />}
              <Text variant="small" tone={preview.tone} numberOfLines={1} style={styles.fill}>
                {preview.text}
              </Text>
            </View>
          </View>
        </Touchable>
        <IconButton
          icon="ellipsis-vertical"
          label={t('bots.options', { name: bot.name })}
          size={16}
          tone="muted"
          onPress={() => onMenu(bot)}
          style={styles.options}
        />
      </View>
    </CardSlice>
  );
});
