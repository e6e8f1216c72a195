import { useTranslation } from 'react-i18next';
import { plainText } from '@/components/RichText/plainText';
import { IconButton } from '@/components/ui/controls/IconButton';
import { ActionMenu, type MenuAction } from '@/components/ui/overlays/ActionMenu';
import { useCopy } from '@/hooks/useCopy';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useHasBeen } from '@/hooks/useHasBeen';
import { useSaveAsNote } from '@/hooks/useSaveAsNote';
import { useToast } from '@/hooks/useToast';
import { failureText } from '@/i18n';
import type { FailureCode } from '@/services/failure';
import { selectCanAsk, selectLatestMessage } from '@/store/chat/chatSelectors';
import { regenerateReply } from '@/store/chat/turnThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useReadAloud } from './ReadAloud';

interface Reply {
  botId: string;
  id: string;
  text: string;
}

type ReplyAction = MenuAction & { key: string; disabled?: boolean };

function useReplyActions({ botId, id, text }: Reply): ReplyAction[] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const copy = useCopy();
  const showToast = useToast();
  const showFailure = useFailureToast();
  const { readingId, read } = useReadAloud();
  const isLatest = useAppSelector((state) => selectLatestMessage(state, botId)?.id === id);
  const canRegenerate = useAppSelector((state) => isLatest && selectCanAsk(state, botId));
  const isRead = readingId === id;
  const save = useSaveAsNote({ botId, text, messageId: id });

  const sayKept = (cause?: FailureCode) =>
    showToast({ message: [t('chat.reply.notRegenerated'), cause && failureText(cause)].join(' ') });

  const regenerate: ReplyAction = {
    key: 'regenerate',
    label: t('chat.reply.regenerate'),
    icon: 'refresh-outline',
    disabled: !canRegenerate,
    onPress: () => void dispatch(regenerateReply(botId, sayKept)).catch(showFailure),
  };
  return [
    { key: 'copy', label: t('chat.reply.copy'), icon: 'copy-outline', onPress: () => copy(text) },
    { key: 'save', ...save },
    {
      key: 'read',
      label: t(isRead ? 'chat.reply.stopReading' : 'chat.reply.read'),
      icon: isRead ? 'stop-circle' : 'volume-medium-outline',
      onPress: () => read(isRead ? undefined : { id, words: plainText(text) }),
    },
    ...(isLatest ? [regenerate] : []),
  ];
}

interface ReplyActionsProps extends Reply {
  isMenuOpen: boolean;
  onCloseMenu: () => void;
}

/** The buttons under a reply, and the same actions as the menu of its long press. */
export function ReplyActions({ isMenuOpen, onCloseMenu, ...reply }: ReplyActionsProps) {
  const { t } = useTranslation();
  const actions = useReplyActions(reply);
  // Few replies ever need their menu. Once shown it stays mounted, as `ActionMenu` asks.
  const hasMenu = useHasBeen(isMenuOpen);

  return (
    <>
      {actions.map(({ key, ...action }) => (
        <IconButton key={key} {...action} size={18} tone="muted" />
      ))}
      {hasMenu && (
        <ActionMenu
          visible={isMenuOpen}
          title={t('chat.reply.title')}
          actions={actions.filter(({ disabled }) => !disabled)}
          onClose={onCloseMenu}
        />
      )}
    </>
  );
}
