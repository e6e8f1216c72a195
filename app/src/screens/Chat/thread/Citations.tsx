import type { Citation } from '@lorefinch/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Excerpt } from '@/components/Sources/Excerpt';
import { Text } from '@/components/ui/content/Text';
import { Touchable } from '@/components/ui/controls/Touchable';
import { makeStyles } from '@/theme';

interface CitationsProps {
  citations: Citation[];
  /** The number of the passage that is open. */
  opened: number | undefined;
  onOpen: (number: number | undefined) => void;
}

/** The sources under a reply: each mark in its text again, large enough for a thumb. */
export function Citations({ citations, opened, onOpen }: CitationsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const passage = citations.find(({ number }) => number === opened);
  const pageOf = ({ format, page }: Citation) =>
    page === null ? [] : [t(`sources.citation.${format === 'pptx' ? 'slide' : 'page'}`, { page })];
  const placeOf = (citation: Citation) =>
    [t('sources.citation.mark', { number: citation.number }), ...pageOf(citation)].join(' · ');

  return (
    <View role="group" aria-label={t('sources.citation.list')} style={styles.list}>
      {citations.map((citation) => (
        <Touchable
          key={citation.number}
          aria-label={`${placeOf(citation)}: ${citation.sourceName}`}
          onPress={() => onOpen(citation.number)}
          style={styles.source}
        >
          <Text variant="captionStrong" tone="brand" centered style={styles.number}>
            {citation.number}
          </Text>
          <Text variant="captionStrong" numberOfLines={1} style={styles.name}>
            {citation.sourceName}
          </Text>
          {citation.page !== null && (
            <Text variant="caption" tone="muted" style={styles.page}>
              {pageOf(citation)}
            </Text>
          )}
        </Touchable>
      ))}
      {passage && (
        <Excerpt
          sourceName={passage.sourceName}
          format={passage.format}
          place={placeOf(passage)}
          text={passage.quote}
          onClose={() => onOpen(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size, outlined }) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingTop: space.sm },
  source: {
    ...outlined,
    maxWidth: '100%',
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
  },
  number: {
    minWidth: 22,
    flexShrink: 0,
    padding: space.xxs,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.brandTint,
  },
  name: { flexShrink: 1 },
  page: { flexShrink: 0 },
}));
