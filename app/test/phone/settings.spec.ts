import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { fireEventAsync } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  eventually,
  find,
  goBack,
  launch,
  newAccount,
  see,
  signIn,
  tap,
  tapReminder,
} from './support/phone';
import { system } from './support/system';
import { clearance, nativeViews } from './support/views';

async function pickTime(time) {
  if (Platform.OS === 'android') {
    mockAndroidDialogDateChange(time);
    return tap('Time');
  }
  const [picker] = nativeViews(({ type }) => type === 'RNDateTimePicker');
  await fireEventAsync(picker, 'change', { nativeEvent: { timestamp: time.getTime() } });
}

const scheduled = () => [...system.reminders.values()];

test('a learner sets the daily reminder, follows it and changes language', async () => {
  await launch();
  await signIn(await newAccount());
  await tap('Settings', 'tab');
  await tap('Dark', 'radio');
  await tap('Plan');
  await see('On every plan');
  await goBack();
  await tap(/Privacy|How your data is used/);
  await see('What Lorefinch stores');
  await goBack();

  await tap('Daily reminder');
  const turnOn = await find('button', 'Turn on');
  expect(clearance(turnOn, 'Bottom')).toBeGreaterThanOrEqual(system.insets.bottom);
  await pickTime(new Date(2030, 0, 15, 7, 45));
  await tap('Turn on');
  await find('button', 'Open phone settings');
  expect(scheduled()).toEqual([]);
  system.allowsNotifications = true;
  await tap('Turn on');
  await find('button', 'Daily reminder');
  await see(/^7:45\sAM$/);
  expect(scheduled()).toMatchObject([{ trigger: { type: 'daily', hour: 7, minute: 45 } }]);

  await tapReminder();
  await see('Create your first study bot');

  await tap('Settings', 'tab');
  await tap('Language');
  await tap('Português', 'radio');
  await see('Idioma');
  await eventually(() =>
    expect(scheduled()).toMatchObject([{ content: { title: 'Tem uns minutinhos?' } }]),
  );
});
