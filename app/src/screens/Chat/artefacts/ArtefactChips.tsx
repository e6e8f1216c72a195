import { ARTEFACT_TYPES, type ArtefactType } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ARTEFACT_ICONS } from '@/components/Artefacts/ArtefactTile';
import { Chip } from '@/components/ui/controls/Chip';
import { selectCanAsk } from '@/store/chat/chatSelectors';
import { useAppSelector } from '@/store/hooks';
import { makeStyles } from '@/theme';

interface ArtefactChipsProps {
  botId: string;
  onChoose: (type: ArtefactType) => void;
}

export function ArtefactChips({ botId, onChoose }: ArtefactChipsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const canAsk = useAppSelector((state) => selectCanAsk(state, botId));

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('artefacts.chips')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {ARTEFACT_TYPES.map((type) => (
        <Chip
          key={type}
          icon={`${ARTEFACT_ICONS[type]}-outline`}
          label={t(`artefacts.types.${type}`)}
          disabled={!canAsk}
          onPress={() => onChoose(type)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  // Runs to the screen's edges, and leaves room for a chip's focus ring.
  strip: { flexGrow: 0, marginHorizontal: -space.gutter, marginVertical: -space.xs },
  chip: { paddingHorizontal: space.md },
  chips: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.xs },
}));
