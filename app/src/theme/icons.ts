import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from '../../assets/icons/glyphs.json';
import font from '../../assets/icons/ionicons.ttf';

/** The font holds only the Ionicons in use. After naming another, run `npm run icons`. */
export type IconName = keyof typeof glyphs;

export const Ionicons = createIconSet(glyphs, 'ionicons', font);
