import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ListRow } from '@/components/ui/layout/ListRow';
import { formatTime } from '@/i18n';
import { dateOfTime, timeOfDate } from '@/store/reminder/reminderTime';
import { useTheme } from '@/theme';

interface TimePickerProps {
  time: string;
  onChange: (time: string) => void;
}

/** A row with the platform's own picker: a dialog on Android, and a control in the row on iOS. */
export function TimePicker({ time, onChange }: TimePickerProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const row = { icon: 'time-outline', title: t('reminder.time') } as const;
  const picker = {
    mode: 'time',
    value: dateOfTime(time),
    onValueChange: (_: unknown, date: Date) => onChange(timeOfDate(date)),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <ListRow
        {...row}
        trailing={<DateTimePicker {...picker} display="compact" themeVariant={scheme} />}
      />
    );
  }
  const openDialog = () =>
    DateTimePickerAndroid.open({ ...picker, is24Hour: getCalendars()[0].uses24hourClock ?? true });
  return <ListRow {...row} value={formatTime(picker.value)} onPress={openDialog} />;
}
