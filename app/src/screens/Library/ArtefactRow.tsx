import type { Artefact } from '@lorefinch/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { artefactFacts } from '@/components/Artefacts/artefactFacts';
import { ArtefactTile } from '@/components/Artefacts/ArtefactTile';
import { SharedMark } from '@/components/Artefacts/SharedMark';
import { useIsFromTeacher } from '@/components/Artefacts/useIsFromTeacher';
import { useOpenArtefact } from '@/components/Artefacts/useOpenArtefact';
import { phraseWords } from '@/components/RichText/plainText';
import { Badge } from '@/components/ui/content/Badge';
import { Chevron } from '@/components/ui/content/Chevron';
import { Text } from '@/components/ui/content/Text';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Touchable } from '@/components/ui/controls/Touchable';
import { CardSlice } from '@/components/ui/layout/CardSlice';
import { useDeviceDate } from '@/hooks/useDeviceDate';
import { formatDay } from '@/i18n';
import { selectLastAttempt } from '@/store/attempts/attemptsSlice';
import { useAppSelector } from '@/store/hooks';
import { useStyles } from './Library.styles';

interface ArtefactRowProps {
  artefact: Artefact;
  dueCount: number;
  isFirst: boolean;
  isLast: boolean;
  onMenu: (artefact: Artefact) => void;
}

export const ArtefactRow = memo(function ArtefactRow({
  artefact,
  dueCount,
  onMenu,
  ...place
}: ArtefactRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const open = useOpenArtefact();
  const isFromTeacher = useIsFromTeacher(artefact);
  const today = useDeviceDate();
  const score = useAppSelector((state) => selectLastAttempt(state, artefact.id)?.score ?? null);
  const title = phraseWords(artefact.title);
  const facts = score === null ? artefactFacts(artefact) : t('library.scored', { score });

  return (
    <CardSlice {...place}>
      <View style={styles.row}>
        <Touchable
          feedback="wash"
          onPress={() => open(artefact)}
          onLongPress={isFromTeacher ? undefined : () => onMenu(artefact)}
          style={[styles.opener, !isFromTeacher && styles.beforeMenu]}
        >
          <ArtefactTile type={artefact.type} />
          <View style={styles.fill}>
            <Text variant="label" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" tone="muted">
              {t('library.factsAndDay', {
                facts,
                day: formatDay(artefact.createdAt, today),
              })}
            </Text>
            {artefact.shared && <SharedMark isFromTeacher={isFromTeacher} />}
          </View>
          {artefact.type === 'flashcards' && dueCount > 0 && (
            <Badge label={t('review.due', { count: dueCount })} />
          )}
          {isFromTeacher && <Chevron />}
        </Touchable>
        {!isFromTeacher && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('library.options', { title })}
            size={18}
            tone="muted"
            onPress={() => onMenu(artefact)}
          />
        )}
      </View>
    </CardSlice>
  );
});
