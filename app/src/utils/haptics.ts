import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const SIGNALS = {
  key: selectionAsync,
  accepted: () => notificationAsync(NotificationFeedbackType.Success),
  refused: () => notificationAsync(NotificationFeedbackType.Warning),
};

/** Tells a hand in a glove what happened. A tablet with no motor simply stays still. */
export const buzz = (signal: keyof typeof SIGNALS) => void SIGNALS[signal]().catch(() => undefined);
