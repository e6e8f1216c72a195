import type { Artefact, ArtefactType } from '@lorefinch/core';
import { Fragment, type ReactNode } from 'react';
import { useCached } from '@/hooks/useCached';
import { selectArtefactOfType } from '@/store/artefacts/artefactsSlice';
import { useAppSelector } from '@/store/hooks';
import { AbsentRecord } from './AbsentRecord';

interface ArtefactGateProps<Type extends ArtefactType> {
  artefactId: string;
  type: Type;
  children: (artefact: Artefact<Type>) => ReactNode;
}

/** Holds back a screen until the store has its artefact, with its attempts, reports and run. */
export function ArtefactGate<Type extends ArtefactType>({
  artefactId,
  type,
  children,
}: ArtefactGateProps<Type>) {
  const reading = useCached('artefact', artefactId);
  const artefact = useAppSelector((state) => selectArtefactOfType(state, artefactId, type));
  if (reading.phase !== 'read' || !artefact) return <AbsentRecord {...reading} />;
  // A link can change the artefact of an open screen, and nothing of the old one may carry over.
  return <Fragment key={artefactId}>{children(artefact)}</Fragment>;
}
