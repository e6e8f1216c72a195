import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/content/Text';
import { useStyles } from './RichText.styles';

export const OpenCitationContext = createContext<((number: number) => void) | undefined>(undefined);

export function CitationMark({ number }: { number: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const open = use(OpenCitationContext);
  return (
    <Text
      role="link"
      aria-label={t('sources.citation.mark', { number })}
      variant="captionStrong"
      tone="brand"
      onPress={() => open?.(number)}
      style={styles.citation}
    >
      {/* On a phone, a text inside another takes no padding. */}
      {`\u00a0\u202f${number}\u202f\u00a0`}
    </Text>
  );
}
