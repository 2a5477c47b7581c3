import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier } from '../ports/notifier';

/** Names both the notification and its Android channel. */
const ID = 'daily-reflection';

/** On Android, `granted` overlooks the app's notification switch, and `status` does not. */
const isGranted = ({ status }: NotificationPermissionsStatus): boolean => status === 'granted';

/** Android 13 shows its permission question only once the app has a channel. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(ID, { name: 'Daily reflection', importance: AndroidImportance.DEFAULT });
}

/** No notification handler is set, so nothing appears or sounds while the app is in front. */
export const createNotifier = (): Notifier => ({
  isAllowed: async () => isGranted(await getPermissionsAsync()),
  async askPermission() {
    await createChannel();
    return isGranted(
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true }, android: {} }),
    );
  },
  async scheduleDaily({ hour, minute }, message) {
    await createChannel();
    await scheduleNotificationAsync({
      identifier: ID,
      content: { ...message, sound: true },
      trigger: { type: SchedulableTriggerInputTypes.DAILY, hour, minute, channelId: ID },
    });
  },
  cancel: () => cancelScheduledNotificationAsync(ID),
  onOpened(listener) {
    function handle(response: NotificationResponse | null): void {
      if (response?.notification.request.identifier !== ID) return;
      clearLastNotificationResponse();
      listener();
    }
    const subscription = addNotificationResponseReceivedListener(handle);
    handle(getLastNotificationResponse());
    return () => subscription.remove();
  },
});
