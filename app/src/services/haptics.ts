import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// A tap only echoes what the screen shows, so a device that can't give one loses nothing.
const tap = (type: NotificationFeedbackType) => void notificationAsync(type).catch(() => undefined);

export const tapRight = () => tap(NotificationFeedbackType.Success);
export const tapWrong = () => tap(NotificationFeedbackType.Error);
