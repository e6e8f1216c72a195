import { use, useMemo } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { Text } from '@/components/ui/content/Text';
import { font, type TextVariant } from '@/theme';
import { CitationMark } from './CitationMark';
import { withFormulaMarks } from './formulaMarks';
import { LookContext } from './look';
import { FormulaView } from './maths/FormulaView';
import type { Direction, Span } from './parse/types';
import { flowing, linesWithFormulas, linkTo, unbroken } from './platform';
import { useStyles } from './RichText.styles';

const REGULAR_VARIANTS: TextVariant[] = ['body', 'input', 'small', 'smallMedium', 'caption'];

interface ParagraphProps extends TextProps {
  spans: Span[];
  direction: Direction;
  variant?: TextVariant;
}

export function Paragraph({ spans, direction, variant, style, ...props }: ParagraphProps) {
  const outer = use(LookContext);
  const look = useMemo(() => (variant ? { ...outer, variant } : outer), [outer, variant]);
  const hasFormula = spans.some(({ formula }) => formula);
  return (
    <LookContext value={look}>
      <Text {...look} {...props} {...flowing(direction, [hasFormula && linesWithFormulas, style])}>
        {withFormulaMarks(spans).map(({ opening, closing, ...span }, index) => {
          if (span.citation) return <CitationMark key={index} number={span.citation} />;
          if (span.formula) {
            return (
              <NativeText key={index} style={unbroken}>
                {opening}
                <FormulaView {...span.formula} source={span.text} />
                {closing}
              </NativeText>
            );
          }
          return <SpanView key={index} {...span} />;
        })}
      </Text>
    </LookContext>
  );
}

function SpanView({ text, bold, italic, struck, code, href }: Span) {
  const styles = useStyles();
  const { variant, tone } = use(LookContext);
  if (![bold, italic, struck, code, href].some(Boolean)) return text;

  const [plainWeight, boldWeight] = REGULAR_VARIANTS.includes(variant)
    ? ([400, 600] as const)
    : ([600, 700] as const);
  return (
    <NativeText
      {...(href && linkTo(href))}
      style={[
        (bold ?? italic) && font(bold ? boldWeight : plainWeight, italic),
        struck && styles.struck,
        code && styles.codeSpan,
        href !== undefined && [styles.link, tone === 'default' && styles.linkColor],
      ]}
    >
      {text}
    </NativeText>
  );
}
