import type { ArtefactType } from '@lorefinch/core';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/content/Icon';
import { makeStyles } from '@/theme';

export const ARTEFACT_ICONS = {
  quiz: 'help-circle',
  summary: 'reader',
  flashcards: 'copy',
  mindmap: 'git-network',
  steps: 'footsteps',
} as const satisfies Record<ArtefactType, IconName>;

export function ArtefactTile({ type }: { type: ArtefactType }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={ARTEFACT_ICONS[type]} size={22} tone="brand" />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  tile: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.brandTint,
  },
}));
