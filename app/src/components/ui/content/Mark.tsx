import { Image } from 'react-native';
import mark from '../../../../assets/mark.png';

/** Lorefinch's mark, rendered from assets/mark.svg. */
export function Mark({ size }: { size: number }) {
  return <Image aria-hidden source={mark} style={{ width: size, height: size }} />;
}
