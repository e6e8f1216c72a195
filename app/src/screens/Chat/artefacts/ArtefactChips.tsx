import { ARTEFACT_TYPES, type ArtefactType } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { ARTEFACT_ICONS } from '@/components/Artefacts/ArtefactTile';
import { Chip } from '@/components/ui/controls/Chip';
import { ChipStrip } from '@/components/ui/controls/ChipStrip';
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
    // While no chip can take the focus, the strip does, so that keys can still scroll it.
    <ChipStrip role="group" aria-label={t('artefacts.chips')} tabIndex={canAsk ? undefined : 0}>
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
    </ChipStrip>
  );
}

const useStyles = makeStyles(({ space }) => ({
  chip: { paddingHorizontal: space.md },
}));
