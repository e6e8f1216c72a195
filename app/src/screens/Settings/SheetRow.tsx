import { useState, type ComponentProps, type ReactNode } from 'react';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Dialog } from '@/components/ui/overlays/Dialog';

interface SheetRowProps extends Omit<ComponentProps<typeof ListRow>, 'onPress'> {
  sheetTitle?: string;
  children: (close: () => void) => ReactNode;
}

/** A row whose sheet starts afresh each time, so that a typed password never lingers. */
export function SheetRow({ sheetTitle, children, ...row }: SheetRowProps) {
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <ListRow {...row} onPress={() => setOpen(true)} />
      <Dialog visible={isOpen} title={sheetTitle ?? row.title} onClose={close}>
        {children(close)}
      </Dialog>
    </>
  );
}
