import { View } from 'react-native';
import { encode } from 'uqr';
import { Path, Rect, Svg } from '@/components/ui/drawing/svg';
import { useStyles } from './Lesson.styles';

// Scanners need this many blank modules around a code.
const QUIET_ZONE = 4;

/** Black on white in both themes, since many scanners can't read an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }) {
  const styles = useStyles();
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const modules = data.flatMap((row, y) =>
    row.flatMap((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : [])),
  );

  return (
    <View accessible role="img" aria-label={label} style={styles.qrCode}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="white" />
        <Path d={modules.join('')} fill="black" />
      </Svg>
    </View>
  );
}
