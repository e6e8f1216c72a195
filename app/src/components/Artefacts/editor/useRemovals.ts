import { useCallback, useState } from 'react';

/** A form's field array. */
export interface ItemList<Item> {
  fields: { id: string }[];
  insert: (index: number, item: NoInfer<Item>, options: { shouldFocus: boolean }) => void;
  remove: (index: number) => void;
  /** The item as it has been typed so far. */
  read: (index: number) => Item;
}

/** Removes items, and puts them back one by one, the latest first. */
export function useRemovals<Item>({ insert, remove, read }: ItemList<Item>) {
  const [[last, ...earlier], setRemovals] = useState<{ index: number; item: Item }[]>([]);

  const removeItem = useCallback(
    (index: number) => {
      const item = { ...read(index) };
      setRemovals((removals) => [{ index, item }, ...removals]);
      remove(index);
    },
    [read, remove],
  );

  const putBack = () => {
    setRemovals(earlier);
    if (last) insert(last.index, last.item, { shouldFocus: false });
  };

  return { removedIndex: last?.index, removeItem, putBack };
}
