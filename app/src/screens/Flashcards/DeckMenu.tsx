import type { Artefact } from '@lorefinch/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsFromTeacher } from '@/components/Artefacts/useIsFromTeacher';
import { IconButton } from '@/components/ui/controls/IconButton';
import { ActionMenu, type MenuAction } from '@/components/ui/overlays/ActionMenu';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToast } from '@/hooks/useToast';
import { shareFile } from '@/services/sharing';
import { ankiText } from './anki/ankiText';

interface DeckMenuProps {
  deck: Artefact<'flashcards'>;
  /** Left out while there is nothing to start over. */
  onRestart?: () => void;
}

export function DeckMenu({ deck, onRestart }: DeckMenuProps) {
  const { id, title, payload } = deck;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isFromTeacher = useIsFromTeacher(deck);
  const [isOpen, setOpen] = useState(false);

  const exportDeck = () => {
    const bytes = new TextEncoder().encode(ankiText(title, payload.cards));
    shareFile({ name: `${title}.txt`, mimeType: 'text/plain', bytes }).then(
      () => showToast({ message: t('flashcards.exported') }),
      () => showToast({ message: t('flashcards.exportFailed') }),
    );
  };

  const actions: MenuAction[] = [
    { label: t('flashcards.export'), icon: 'download-outline', onPress: exportDeck },
  ];
  if (!isFromTeacher)
    actions.unshift({
      label: t('flashcards.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('DeckEditor', { artefactId: id }),
    });
  if (onRestart)
    actions.push({ label: t('flashcards.restart'), icon: 'refresh-outline', onPress: onRestart });

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('flashcards.options')}
        onPress={() => setOpen(true)}
      />
      <ActionMenu visible={isOpen} title={title} actions={actions} onClose={() => setOpen(false)} />
    </>
  );
}
