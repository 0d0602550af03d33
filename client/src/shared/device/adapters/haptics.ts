import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export interface Haptics {
  playWarning(): void;
}

export const haptics: Haptics = {
  playWarning: () => void notificationAsync(NotificationFeedbackType.Warning),
};
