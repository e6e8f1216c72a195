import * as Notifications from 'expo-notifications';

// Scheduling under an identifier replaces what had it, so there is never a second reminder.
const IDENTIFIER = 'daily-reminder';
const CHANNEL_ID = 'reminders';

export interface Reminder {
  hour: number;
  minute: number;
  title: string;
  body: string;
  /** What Android's settings call this kind of notification. */
  channelName: string;
}

export interface Reminders {
  isAllowed: () => Promise<boolean>;
  askPermission: (channelName: string) => Promise<boolean>;
  schedule: (reminder: Reminder) => Promise<void>;
  cancel: () => Promise<void>;
  /** Also tells of the tap that launched the app. Returns the function that ends it. */
  onTap: (listener: () => void) => () => void;
}

const setChannel = (name: string) =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });

/** Null where the platform can't schedule a notification. */
export const reminders: Reminders | null = {
  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,

  async askPermission(channelName) {
    // Android shows its prompt only once the app has a channel.
    await setChannel(channelName);
    const { granted } = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return granted;
  },

  async schedule({ hour, minute, title, body, channelName }) {
    await setChannel(channelName);
    await Notifications.scheduleNotificationAsync({
      identifier: IDENTIFIER,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: CHANNEL_ID,
        hour,
        minute,
      },
    });
  },

  async cancel() {
    await Notifications.cancelScheduledNotificationAsync(IDENTIFIER);
    await Notifications.dismissNotificationAsync(IDENTIFIER);
  },

  onTap(listener) {
    const answer = (response: Notifications.NotificationResponse | null) => {
      if (response?.notification.request.identifier !== IDENTIFIER) return;
      // Or the same tap would be answered again at the next sign-in.
      Notifications.clearLastNotificationResponse();
      listener();
    };
    answer(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(answer);
    return () => subscription.remove();
  },
};
