import type { Artefact } from '@lorefinch/core';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { phraseWords } from '@/components/RichText/plainText';
import { Button } from '@/components/ui/controls/Button';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { EmptyState } from '@/components/ui/status/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { ArtefactGate } from '../ArtefactGate';
import { useIsFromTeacher } from '../useIsFromTeacher';
import type { EditableType } from './words';

/** Holds back an editor until its artefact is there and can be changed, since a link can lead to any. */
export function EditorGate<Type extends EditableType>({
  children,
  ...gate
}: ComponentProps<typeof ArtefactGate<Type>>) {
  return (
    <ArtefactGate {...gate}>
      {(artefact) => <IfEditable artefact={artefact}>{children(artefact)}</IfEditable>}
    </ArtefactGate>
  );
}

interface IfEditableProps {
  artefact: Omit<Artefact, 'type' | 'payload'>;
  children: ReactNode;
}

function IfEditable({ artefact, children }: IfEditableProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFromTeacher = useIsFromTeacher(artefact);
  if (!isFromTeacher && !artefact.building) return children;

  const reason = isFromTeacher ? 'fromTeacher' : 'building';
  const goBack = () => navigation.goBack();
  return (
    <Screen header={<Header title={phraseWords(artefact.title)} onBack={goBack} />}>
      <EmptyState
        icon="lock-closed-outline"
        title={t(`library.editor.${reason}.title`)}
        message={t(`library.editor.${reason}.message`)}
      >
        <Button small label={t('artefacts.missing.leave')} onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
