import type { Bot } from '@lorefinch/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { deleteBot } from '@/store/bots/botsThunks';
import { useAppDispatch } from '@/store/hooks';
import { ActionMenu, type MenuAction } from './ActionMenu';
import { ConfirmDialog } from './ConfirmDialog';
import { useToast } from './Toast';

interface BotMenuProps {
  bot: Bot;
  /** Hide the menu with this and keep it mounted: it also asks before a deletion. */
  visible: boolean;
  /** A screen's own actions, which come first. */
  leadingActions?: MenuAction[];
  onClose: () => void;
  onDeleted?: () => void;
}

/** Edit and delete, wherever a bot has a menu. */
export function BotMenu({ bot, visible, leadingActions = [], onClose, onDeleted }: BotMenuProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [isConfirming, setConfirming] = useState(false);

  const deletion = useAction(async () => {
    await dispatch(deleteBot(bot.id));
    setConfirming(false);
    showToast({ message: t('bots.deletion.done') });
    onDeleted?.();
  });

  const actions: MenuAction[] = [
    ...leadingActions,
    {
      label: t('bots.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('BotEditor', { botId: bot.id }),
    },
    {
      label: t('bots.delete'),
      icon: 'trash-outline',
      destructive: true,
      onPress: () => {
        deletion.clearError();
        setConfirming(true);
      },
    },
  ];

  return (
    <>
      <ActionMenu visible={visible} title={bot.name} actions={actions} onClose={onClose} />
      <ConfirmDialog
        visible={isConfirming}
        title={t('bots.deletion.title', { name: bot.name })}
        message={t('bots.deletion.message')}
        confirmLabel={t('bots.deletion.confirm')}
        loading={deletion.isRunning}
        error={deletion.error}
        onConfirm={deletion.run}
        onCancel={() => setConfirming(false)}
      />
    </>
  );
}
