import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

/** A device without a vibrator rejects, which must not interrupt an entry. */
function ignoreRejection(promise) {
  promise.catch(() => {});
}

export function createHaptics() {
  return {
    playKeyPress: () => ignoreRejection(impactAsync(ImpactFeedbackStyle.Light)),
    playShutter: () => ignoreRejection(impactAsync(ImpactFeedbackStyle.Heavy)),
    playSuccess: () =>
      ignoreRejection(notificationAsync(NotificationFeedbackType.Success)),
    playWarning: () =>
      ignoreRejection(notificationAsync(NotificationFeedbackType.Warning)),
  };
}
