import type { ArtefactType } from '@lorefinch/core';
import type { IconName } from '@/components/ui/content/Icon';
import { IconTile } from '@/components/ui/content/IconTile';

export const ARTEFACT_ICONS = {
  quiz: 'help-circle',
  summary: 'reader',
  flashcards: 'copy',
  mindmap: 'git-network',
  steps: 'footsteps',
} as const satisfies Record<ArtefactType, IconName>;

export function ArtefactTile({ type }: { type: ArtefactType }) {
  return <IconTile icon={ARTEFACT_ICONS[type]} />;
}
