import { memo, use } from 'react';
import { PixelRatio, View } from 'react-native';
import { Text } from '@/components/ui/content/Text';
import { toneColor, useTheme } from '@/theme';
import { LookContext } from '../look';
import type { Formula } from '../parse/types';
import { flowing, onBaseline } from '../platform';
import { useStyles } from '../RichText.styles';
import { Sideways } from '../Sideways';
import { readableTex } from './readableTex';
import { useMathJax } from './useMathJax';

// TeX's letters are smaller than Inter's at the same size.
const OPTICAL_SCALE = 1.13;

interface FormulaViewProps extends Formula {
  /** Shown until MathJax has loaded, and for broken TeX. */
  source: string;
  ownLine?: boolean;
}

export const FormulaView = memo(function FormulaView({
  tex,
  display,
  source,
  ownLine,
}: FormulaViewProps) {
  const styles = useStyles();
  const { colors, typography } = useTheme();
  const { variant, tone } = use(LookContext);
  const { module: mathJax } = useMathJax();
  const formula = mathJax?.typeset(tex, display);
  if (!mathJax || !formula)
    return (
      <Text variant={variant} tone={tone}>
        {source}
      </Text>
    );

  const em = typography[variant].fontSize * OPTICAL_SCALE * PixelRatio.getFontScale();
  const box = { width: formula.width * em, height: formula.height * em };
  const picture = (
    <View
      accessible
      role="img"
      aria-label={readableTex(tex)}
      {...flowing('ltr', ownLine ? box : onBaseline(box, formula.depth * em))}
    >
      <mathJax.Drawing svg={formula.svg} color={toneColor(colors, tone)} />
    </View>
  );
  if (!ownLine) return picture;
  return (
    <Sideways holds="formula" contentStyle={styles.formula}>
      {picture}
    </Sideways>
  );
});
