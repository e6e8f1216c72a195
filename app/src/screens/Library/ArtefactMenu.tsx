import type { Artefact } from '@lorefinch/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharing } from '@/components/Artefacts/useSharing';
import { NeedsServer } from '@/components/Connection/NeedsServer';
import { phraseWords } from '@/components/RichText/plainText';
import { ActionMenu, type MenuAction } from '@/components/ui/overlays/ActionMenu';
import { ConfirmDialog } from '@/components/ui/overlays/ConfirmDialog';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useToast } from '@/hooks/useToast';
import { deleteArtefact } from '@/store/artefacts/artefactsThunks';
import { useAppDispatch } from '@/store/hooks';
import { RenameForm } from './RenameForm';

const EDITORS = { quiz: 'QuizEditor', flashcards: 'DeckEditor' } as const;

interface ArtefactMenuProps {
  artefact: Artefact;
  /** Hide the menu with this and keep it mounted: its dialogs come after it. */
  visible: boolean;
  onClose: () => void;
}

export function ArtefactMenu({ artefact, ...menu }: ArtefactMenuProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const navigation = useAppNavigation();
  const { canShare, share, stopSharing } = useSharing(artefact);
  const [isRenaming, setRenaming] = useState(false);
  const stopRenaming = () => setRenaming(false);
  const { id, type, shared, building } = artefact;
  const title = phraseWords(artefact.title);

  const deletion = useConfirmation(async () => {
    await dispatch(deleteArtefact(id));
    showToast({ message: t('library.deletion.done') });
  });

  const actions: MenuAction[] = [];
  if ((type === 'quiz' || type === 'flashcards') && !building)
    actions.push({
      label: t('library.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate(EDITORS[type], { artefactId: id }),
    });
  if (canShare)
    actions.push({
      label: t('classwork.share'),
      icon: 'people-outline',
      onPress: () => void share(),
    });
  if (shared)
    actions.push({
      label: t('classwork.stopSharing'),
      icon: 'eye-off-outline',
      onPress: () => void stopSharing(),
    });
  actions.push(
    {
      label: t('library.rename'),
      icon: 'text-outline',
      takesFocus: true,
      onPress: () => setRenaming(true),
    },
    { label: t('library.delete'), icon: 'trash-outline', destructive: true, onPress: deletion.ask },
  );

  return (
    <>
      <ActionMenu {...menu} notice={<NeedsServer />} title={title} actions={actions} />
      <Dialog visible={isRenaming} title={t('library.rename')} onClose={stopRenaming}>
        <RenameForm key={id} artefact={artefact} onDone={stopRenaming} />
      </Dialog>
      <ConfirmDialog
        {...deletion.dialog}
        notice={<NeedsServer />}
        title={t('library.deletion.title', { title })}
        message={t(type === 'quiz' ? 'library.deletion.quizMessage' : 'library.deletion.message')}
        confirmLabel={t('library.delete')}
      />
    </>
  );
}
