import type { Bot } from '@lorefinch/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BotAvatar } from '@/components/Bots/BotAvatar';
import { BotMenu } from '@/components/Bots/BotMenu';
import { StatusHeader } from '@/components/Connection/StatusHeader';
import { IconButton } from '@/components/ui/controls/IconButton';
import type { MenuAction } from '@/components/ui/overlays/ActionMenu';
import { useAppNavigation, useGoHome } from '@/hooks/useAppNavigation';
import { useHasBeen } from '@/hooks/useHasBeen';
import { useIsCramped, useIsWide } from '@/hooks/useIsWide';
import { botTagline } from '@/i18n';
import { NotesSheet } from './sheets/NotesSheet';
import { SearchSheet } from './sheets/SearchSheet';
import { StyleChooser } from './sheets/StyleChooser';

interface ChatHeaderProps {
  bot: Bot;
  onShowMessage: (messageId: string) => void;
}

export function ChatHeader({ bot, onShowMessage }: ChatHeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const goHome = useGoHome();
  const isWide = useIsWide();
  const isCramped = useIsCramped();
  const [sheet, setSheet] = useState<'menu' | 'notes' | 'search' | 'style'>();
  const close = () => setSheet(undefined);
  const hasMenu = useHasBeen(sheet === 'menu');
  const subtitle = bot.isLesson
    ? t('chat.lesson', { style: t(`bots.styles.${bot.style}.name`) })
    : botTagline(bot);
  const changeStyle: MenuAction = {
    label: t('chat.changeStyle'),
    icon: 'options-outline',
    onPress: () => setSheet('style'),
  };

  return (
    <>
      <StatusHeader
        title={bot.name}
        subtitle={subtitle}
        onBack={isWide ? undefined : () => navigation.goBack()}
        leading={!isCramped && <BotAvatar bot={bot} size={40} />}
        trailing={
          <>
            <IconButton
              icon="albums-outline"
              label={t('chat.library')}
              onPress={() => navigation.navigate('Library', { botId: bot.id })}
            />
            <IconButton
              icon="create-outline"
              label={t('chat.notes')}
              onPress={() => setSheet('notes')}
            />
            <IconButton
              icon="ellipsis-horizontal"
              label={t('bots.options', { name: bot.name })}
              onPress={() => setSheet('menu')}
            />
          </>
        }
      />
      {hasMenu && (
        <BotMenu
          bot={bot}
          visible={sheet === 'menu'}
          leadingActions={[
            {
              label: t('chat.search.title'),
              icon: 'search-outline',
              takesFocus: true,
              onPress: () => setSheet('search'),
            },
            ...(bot.readOnly ? [] : [changeStyle]),
          ]}
          onClose={close}
          onDeleted={goHome}
        />
      )}
      {sheet === 'notes' && <NotesSheet bot={bot} onClose={close} />}
      {sheet === 'search' && <SearchSheet bot={bot} onChoose={onShowMessage} onClose={close} />}
      {sheet === 'style' && <StyleChooser bot={bot} onClose={close} />}
    </>
  );
}
