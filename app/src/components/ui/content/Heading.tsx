import { Text, type TextProps } from './Text';

/** A heading below the screen's title, which a screen reader can jump to. */
export function Heading(props: TextProps) {
  return <Text role="heading" aria-level={2} variant="label" {...props} />;
}
