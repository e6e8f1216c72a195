import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const GROUP_ROLES: Partial<Record<Role, Role>> = {
  radio: 'radiogroup',
  tab: 'tablist',
  menuitem: 'menu',
};

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** react-native-web gives these roles only Enter. People also expect Space and the arrow keys. */
export function keysForRole(role: Role): object | undefined {
  const groupRole = GROUP_ROLES[role];
  if (!groupRole && role !== 'checkbox') return undefined;

  const onKeyDown = (event: KeyboardEvent<HTMLElement>) => {
    const control = event.currentTarget;
    const step = STEPS[event.key];
    if (event.key === ' ') {
      event.preventDefault();
      control.click();
    } else if (groupRole && step && !event.altKey && !event.metaKey) {
      event.preventDefault();
      const group = control.closest(`[role=${groupRole}]`);
      const members = Array.from(group?.querySelectorAll<HTMLElement>(`[role=${role}]`) ?? []);
      const next = members.at((members.indexOf(control) + step) % members.length);
      next?.focus();
      if (role === 'radio') next?.click();
    }
  };
  return { onKeyDown };
}
