import { tints } from './theme';

export const PULSE_TEMPLATES = [
  { name: 'morning', time: '08:00', icon: 'weather-sunset-up', tint: tints.orange },
  { name: 'evening', time: '18:00', icon: 'weather-night', tint: tints.indigo },
] as const;
