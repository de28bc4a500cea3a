import type { IconName } from '@/src/components/Icon';

const CATEGORY_ICONS: Record<string, IconName> = {
  greetings: 'hand-left-outline',
  essentials: 'star-outline',
  understanding: 'ear-outline',
  'meeting-people': 'people-outline',
  numbers: 'calculator-outline',
  'time-dates': 'time-outline',
  directions: 'navigate-outline',
  transport: 'train-outline',
  airport: 'airplane-outline',
  hotel: 'bed-outline',
  'eating-out': 'restaurant-outline',
  'diet-allergies': 'leaf-outline',
  shopping: 'bag-handle-outline',
  'money-payment': 'qr-code-outline',
  'phone-internet': 'wifi-outline',
  sightseeing: 'camera-outline',
  health: 'medkit-outline',
  emergencies: 'warning-outline',
};

/** A newer pack may bring categories that this version of the app does not know. */
export function getCategoryIcon(categoryId: string): IconName {
  return CATEGORY_ICONS[categoryId] ?? 'chatbubble-outline';
}
