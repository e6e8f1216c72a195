import { useCallback, useState } from 'react';

/** One menu for all of a list's items. It keeps its last item when closed, and so stays mounted. */
export function useItemMenu<Item>() {
  const [item, setItem] = useState<Item>();
  const [visible, setVisible] = useState(false);

  const open = useCallback((chosen: Item) => {
    setItem(chosen);
    setVisible(true);
  }, []);

  return { item, open, props: { visible, onClose: () => setVisible(false) } };
}
