import { useTranslation } from 'react-i18next';
import { FigureTile, FigureTiles } from '@/components/ui/content/FigureTiles';
import { EmptyState } from '@/components/ui/status/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Sitting } from '@/store/decks/sitting';

interface SittingEndProps extends Pick<Sitting<unknown>, 'firstRatings'> {
  title: string;
  message: string;
}

/** Says that nothing is left of a deck or a review, and how it went if anything was rated. */
export function SittingEnd({ title, message, firstRatings }: SittingEndProps) {
  const { t } = useTranslation();
  const rated = firstRatings.size;
  const known = [...firstRatings.values()].filter((rating) => rating === 'knew').length;
  useAnnouncement(title);

  return (
    <>
      <EmptyState
        icon={rated > 0 ? 'checkmark-done' : 'sunny-outline'}
        title={title}
        message={message}
      />
      {rated > 0 && (
        <FigureTiles>
          <FigureTile name={t('flashcards.end.firstTime')} value={known} isGood={known > 0} />
          <FigureTile name={t('flashcards.end.repeated')} value={rated - known} />
        </FigureTiles>
      )}
    </>
  );
}
