import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

// Any larger, and a word would break inside a third of a small phone's width.
const MAX_LABEL_SCALE = 1.5;

interface SegmentedControlProps<Value extends string> {
  /** What a screen reader calls the whole control. */
  label: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: Value;
  onChange: (option: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option)}
            style={styles.segment}
          >
            <View style={[styles.face, isChosen && styles.chosen]}>
              <Text
                variant={isChosen ? 'label' : 'smallMedium'}
                tone={isChosen ? 'default' : 'muted'}
                centered
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {labelOf(option)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  track: { flexDirection: 'row', borderRadius: radius.button, backgroundColor: colors.inset },
  segment: { flex: 1, minHeight: size.target, padding: space.xs, borderRadius: radius.button },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  chosen: { backgroundColor: colors.thumb },
}));
