import type { ReactNode } from 'react';
import { useAfterDismissal } from '@/hooks/useAfterDismissal';
import type { IconName } from '../content/Icon';
import { ListCard } from '../layout/ListCard';
import { ListRow } from '../layout/ListRow';
import { Dialog } from './Dialog';

export interface MenuAction {
  label: string;
  icon: IconName;
  destructive?: boolean;
  /** It focuses a field, so in a browser it waits until the menu has handed the focus back. */
  takesFocus?: boolean;
  onPress: () => void;
}

interface ActionMenuProps {
  /** Hide the menu with this and keep it mounted, or on iOS its action would never run. */
  visible: boolean;
  title: string;
  actions: MenuAction[];
  /** Stands above the actions. */
  notice?: ReactNode;
  onClose: () => void;
}

export function ActionMenu({ visible, title, actions, notice, onClose }: ActionMenuProps) {
  const { run, onDismiss } = useAfterDismissal();

  const choose = (action: MenuAction) => {
    onClose();
    run(action.onPress, action.takesFocus);
  };

  return (
    <Dialog visible={visible} title={title} onClose={onClose} onDismiss={onDismiss}>
      {notice}
      <ListCard role="menu" aria-label={title}>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            role="menuitem"
            title={action.label}
            icon={action.icon}
            destructive={action.destructive}
            trailing={null}
            onPress={() => choose(action)}
          />
        ))}
      </ListCard>
    </Dialog>
  );
}
