import type { Bot } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { NeedsServer } from '@/components/Connection/NeedsServer';
import { ActionMenu, type MenuAction } from '@/components/ui/overlays/ActionMenu';
import { ConfirmDialog } from '@/components/ui/overlays/ConfirmDialog';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useToast } from '@/hooks/useToast';
import { deleteBot } from '@/store/bots/botsThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { leaveLesson } from '@/store/lessons/lessonsThunks';
import { selectIsTeacher } from '@/store/session/sessionSlice';
import { useDeletionWarning } from './useDeletionWarning';

interface BotMenuProps {
  bot: Bot;
  /** Hide the menu with this and keep it mounted: it also asks before a deletion. */
  visible: boolean;
  /** A screen's own actions, which come first. */
  leadingActions?: MenuAction[];
  onClose: () => void;
  onDeleted?: () => void;
}

/** Wherever a bot has a menu. Its owner can edit and delete it, and a member look at it and leave. */
export function BotMenu({ bot, visible, leadingActions = [], onClose, onDeleted }: BotMenuProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isTeacher = useAppSelector(selectIsTeacher);
  const { id: botId, readOnly: isMember } = bot;
  const wording = isMember ? 'join.leaving' : 'bots.deletion';

  const removal = useConfirmation(async () => {
    await dispatch(isMember ? leaveLesson(botId) : deleteBot(botId));
    showToast({ message: t(`${wording}.done`) });
    onDeleted?.();
  });
  const deletionWarning = useDeletionWarning(bot, removal.dialog.visible && !isMember);

  const openLesson: MenuAction = {
    label: t(bot.isLesson ? 'lesson.open' : 'editor.unpublished.title'),
    icon: 'people-outline',
    onPress: () => navigation.navigate('Lesson', { botId }),
  };

  const actions: MenuAction[] = [
    ...leadingActions,
    ...((bot.isLesson || isTeacher) && !isMember ? [openLesson] : []),
    {
      label: t(isMember ? 'join.about' : 'bots.edit'),
      icon: isMember ? 'information-circle-outline' : 'create-outline',
      onPress: () => navigation.navigate('BotEditor', { botId }),
    },
    {
      label: t(isMember ? 'join.leave' : 'bots.delete'),
      icon: isMember ? 'exit-outline' : 'trash-outline',
      destructive: true,
      onPress: removal.ask,
    },
  ];

  return (
    <>
      <ActionMenu visible={visible} title={bot.name} actions={actions} onClose={onClose} />
      <ConfirmDialog
        {...removal.dialog}
        notice={<NeedsServer />}
        title={t(`${wording}.title`, { name: bot.name })}
        message={isMember ? t('join.leaving.message') : deletionWarning}
        confirmLabel={t(`${wording}.confirm`)}
      />
    </>
  );
}
