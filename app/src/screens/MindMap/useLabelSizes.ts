import { useCallback, useState } from 'react';
import type { Size } from '@/components/ui/drawing/boxes';

export type OnMeasure = (id: string, size: Size) => void;

/** Labels are measured as drawn, since maths, other scripts and large text can't be estimated. */
export function useLabelSizes() {
  const [sizes, setSizes] = useState<ReadonlyMap<string, Size>>(new Map());
  const onMeasure = useCallback<OnMeasure>(
    (id, size) =>
      // A screen that is covered by another reports no width.
      setSizes((known) => (size.width || !known.has(id) ? new Map(known).set(id, size) : known)),
    [],
  );
  return [sizes, onMeasure] as const;
}
