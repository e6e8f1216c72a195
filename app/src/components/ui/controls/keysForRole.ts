import type { Role } from 'react-native';

/** Props that give a control the keys expected of its role. A phone's system does that itself. */
export const keysForRole: (role: Role) => object | undefined = () => undefined;
