import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { bestEffort } from '@/lib/bestEffort';
import type { Haptics } from '../system';

const BUZZES = {
  start: () => impactAsync(ImpactFeedbackStyle.Medium),
  saved: () => notificationAsync(NotificationFeedbackType.Success),
  failed: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = { buzz: (kind) => bestEffort(BUZZES[kind](), 'Buzzing') };
