import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from '../content/Text';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  value: number;
  range: { min: number; max: number };
  step?: number;
  format?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  range,
  step = 1,
  format = String,
  onChange,
}: StepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  const renderButton = (icon: 'remove' | 'add', next: number) => (
    <IconButton
      icon={icon}
      label={t(`common.stepper.${icon}`, { label })}
      size={20}
      tone="brand"
      feedback="dim"
      disabled={next < range.min || next > range.max}
      onPress={() => onChange(next)}
      style={styles.button}
    />
  );

  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Text>{label}</Text>
      <View style={styles.controls}>
        {renderButton('remove', value - step)}
        <Text aria-live="polite" variant="bodyStrong" centered style={styles.value}>
          {format(value)}
        </Text>
        {renderButton('add', value + step)}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  controls: { flexDirection: 'row', alignItems: 'center' },
  button: { borderRadius: radius.field, backgroundColor: colors.brandTint },
  value: { minWidth: 64 },
}));
