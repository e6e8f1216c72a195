import { useState, type ComponentProps, type ReactElement } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { ListCard } from '@/components/ui/layout/ListCard';

const SHOWN_AT_FIRST = 5;
const ADDED_BY_A_TAP = 20;

interface ShortListProps extends ComponentProps<typeof ListCard> {
  moreLabel: string;
  children: ReactElement[];
}

/** A card of its first few rows, with a button for more. */
export function ShortList({ moreLabel, children: rows, ...card }: ShortListProps) {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <ListCard {...card}>
      {rows.slice(0, shown)}
      {rows.length > shown && (
        <Button variant="link" label={moreLabel} onPress={() => setShown(shown + ADDED_BY_A_TAP)} />
      )}
    </ListCard>
  );
}
