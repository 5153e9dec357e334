import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export type HapticKind = 'selection' | 'success' | 'failure';

export function playHaptic(kind: HapticKind): void {
  const feedback =
    kind === 'selection'
      ? selectionAsync()
      : notificationAsync(
          kind === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
        );
  // Phones without a vibration motor reject the call.
  feedback.catch(() => undefined);
}
