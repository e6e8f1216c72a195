import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Blocks } from './Blocks';
import { LookContext, type Look } from './look';
import type { Cited } from './parse/citations';
import { createParser } from './parse/createParser';
import { mendLastLine } from './parse/mendLastLine';
import { useStyles } from './RichText.styles';

interface RichTextProps extends Partial<Look> {
  text: string;
  /** More text is on its way. */
  streaming?: boolean;
  /** The text is a phrase, such as a quiz option, so "1990." or "- 5" starts no list. */
  inline?: boolean;
  /** Marks such as [1] that name one of these open it, through `OpenCitationContext`. */
  cited?: Cited;
}

/** Draws Markdown with maths, code and diagrams. HTML stays text, and no image is loaded. */
export const RichText = memo(function RichText({
  text,
  streaming,
  inline,
  cited,
  variant = 'body',
  tone = 'default',
  centered,
}: RichTextProps) {
  const styles = useStyles();
  const [parse] = useState(createParser);
  const look = useMemo(() => ({ variant, tone, centered }), [variant, tone, centered]);
  return (
    <LookContext value={look}>
      <View style={styles.blocks}>
        <Blocks
          blocks={parse(text, { inline, cited, mend: streaming ? mendLastLine : undefined })}
        />
      </View>
    </LookContext>
  );
});
