import type { SourceFormat } from '@lorefinch/core';
import type { ReactNode } from 'react';
import { Text } from '@/components/ui/content/Text';
import { Card } from '@/components/ui/layout/Card';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { unwrapLines } from './unwrapLines';

interface ExcerptProps {
  sourceName: string;
  format: SourceFormat;
  /** Which part of the source this is. */
  place: string;
  text: string;
  onClose: () => void;
  children?: ReactNode;
}

/** Shows words of a source just as they were read, with no Markdown. */
export function Excerpt({ sourceName, format, place, text, onClose, children }: ExcerptProps) {
  return (
    <Dialog visible title={sourceName} onClose={onClose}>
      <Card>
        <Text variant="captionStrong" tone="brand">
          {place}
        </Text>
        <Text selectable>{format === 'pdf' ? unwrapLines(text) : text}</Text>
      </Card>
      {children}
    </Dialog>
  );
}
