// Light feedback under the finger. A device with no haptic engine simply stays still.
import * as Haptics from 'expo-haptics';

const ignore = () => {};

export const feelPick = () => Haptics.selectionAsync().catch(ignore);

export const feelSuccess = () =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore);
