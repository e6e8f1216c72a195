import type { ReactNode } from 'react';
import { Text } from '@/components/ui/content/Text';
import { Card } from '@/components/ui/layout/Card';
import { Dialog } from '@/components/ui/overlays/Dialog';

interface ExcerptProps {
  sourceName: string;
  /** Which part of the source this is. */
  place: string;
  text: string;
  onClose: () => void;
  children?: ReactNode;
}

/** Shows words of a source just as they were read, with no Markdown. */
export function Excerpt({ sourceName, place, text, onClose, children }: ExcerptProps) {
  return (
    <Dialog visible title={sourceName} onClose={onClose}>
      <Card>
        <Text variant="captionStrong" tone="brand">
          {place}
        </Text>
        <Text selectable>{text}</Text>
      </Card>
      {children}
    </Dialog>
  );
}
