import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles, useToneStyles, type TextVariant, type Tone } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
}

export function Text({ variant = 'body', tone = 'default', centered, style, ...props }: TextProps) {
  const styles = useStyles();
  const tones = useToneStyles();
  return (
    <NativeText
      {...props}
      style={[
        styles[variant],
        tones[tone],
        props.numberOfLines === 1 && styles.oneLine,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const useStyles = makeStyles(({ typography }) => ({
  ...typography,
  // A line in a row or header keeps to the layout's side, even in a right-to-left script.
  oneLine: { textAlign: 'left' },
  centered: { textAlign: 'center' },
}));
