import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export const haptics = {
  saved: () => impactAsync(ImpactFeedbackStyle.Medium),
  personalRecord: () => notificationAsync(NotificationFeedbackType.Success),
  restOver: () => notificationAsync(NotificationFeedbackType.Warning),
};
