import type { Bot } from '@lorefinch/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BotAvatar } from '@/components/BotAvatar';
import { BotMenu } from '@/components/BotMenu';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { OfflineLine } from '@/components/OfflineLine';
import { useIsWide } from '@/hooks/useIsWide';
import { botTagline } from '@/i18n';
import { useAppNavigation, useGoHome } from '@/navigation/useAppNavigation';

export function ChatHeader({ bot }: { bot: Bot }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const goHome = useGoHome();
  const isWide = useIsWide();
  const [isMenuOpen, setMenuOpen] = useState(false);

  return (
    <>
      <Header
        title={bot.name}
        subtitle={botTagline(bot)}
        onBack={isWide ? undefined : () => navigation.goBack()}
        leading={<BotAvatar bot={bot} size={40} />}
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            label={t('bots.options', { name: bot.name })}
            onPress={() => setMenuOpen(true)}
          />
        }
      />
      <OfflineLine />
      <BotMenu
        bot={bot}
        visible={isMenuOpen}
        onClose={() => setMenuOpen(false)}
        onDeleted={goHome}
      />
    </>
  );
}
