import { Platform } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = {
  code: 8,
  field: 12,
  tile: 14,
  card: 16,
  composer: 20,
  sheet: 24,
  dialog: 28,
  pill: 999,
} as const;
export const shadow = {
  card: '0 2px 8px rgba(0, 0, 0, 0.08)',
  composer: '0 2px 8px rgba(0, 0, 0, 0.1)',
  dialog: '0 10px 30px rgba(0, 0, 0, 0.25)',
} as const;
export const MIN_TARGET_SIZE = 44;
export const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

/** Colours of decorative icons and their tiles. They are not for text. */
export const tints = {
  indigo: '#6366F1',
  violet: '#8B5CF6',
  pink: '#EC4899',
  blue: '#3B82F6',
  green: '#22C55E',
  orange: '#F97316',
  sky: '#0EA5E9',
  slate: '#64748B',
} as const;

/** Colours of the image viewer, the camera and labels on images, which are dark in both themes. */
export const mediaColors = {
  background: '#000000',
  backdrop: 'rgba(0, 0, 0, 0.95)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  foreground: '#FFFFFF',
} as const;

export const coinColors = { face: '#FCD34D', edge: '#D97706' } as const;

/** Returns the six-digit hex `color` at 12.5% opacity. */
export function getTileColor(color: string): string {
  return `${color}20`;
}

const LIGHT_COLORS = {
  primary: '#9333EA',
  onPrimary: '#FFFFFF',
  primaryContainer: '#F3E8FF',
  onPrimaryContainer: '#581C87',
  inversePrimary: '#D8B4FE',
  secondary: '#754AB4',
  secondaryContainer: '#F3E8FF',
  onSecondaryContainer: '#581C87',
  tertiary: '#7C3AED',
  background: '#FFFFFF',
  onBackground: '#11181C',
  surface: '#FFFFFF',
  onSurface: '#11181C',
  surfaceVariant: '#F5F5F5',
  onSurfaceVariant: '#49454F',
  outline: '#79747E',
  outlineVariant: '#CAC4D0',
  cardBorder: '#ECE9F0',
  error: '#B91C1C',
  onError: '#FFFFFF',
  errorContainer: '#FEE2E2',
  onErrorContainer: '#7F1D1D',
  success: '#047857',
  warning: '#B45309',
  warningContainer: '#FEF3C7',
  onWarningContainer: '#78350F',
  info: '#2563EB',
  userBubble: '#E1BEE7',
  onUserBubble: '#4A148C',
  agentBubble: '#F0F0F0',
  onAgentBubble: '#202020',
  attachment: '#E3F2FD',
  attachmentBorder: '#90CAF9',
  onAttachment: '#1565C0',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

type AppPalette = typeof LIGHT_COLORS;

const DARK_COLORS: AppPalette = {
  primary: '#C084FC',
  onPrimary: '#121212',
  primaryContainer: '#3B1F57',
  onPrimaryContainer: '#F3E8FF',
  inversePrimary: '#7E22CE',
  secondary: '#B79CE0',
  secondaryContainer: '#3B1F57',
  onSecondaryContainer: '#F3E8FF',
  tertiary: '#A78BFA',
  background: '#121212',
  onBackground: '#ECEDEE',
  surface: '#1E1E1E',
  onSurface: '#ECEDEE',
  surfaceVariant: '#2A2A2A',
  onSurfaceVariant: '#CAC4D0',
  outline: '#938F99',
  outlineVariant: '#49454F',
  cardBorder: '#2E2C31',
  error: '#F87171',
  onError: '#121212',
  errorContainer: '#451A1A',
  onErrorContainer: '#FECACA',
  success: '#10B981',
  warning: '#F59E0B',
  warningContainer: '#3D2C0A',
  onWarningContainer: '#FDE68A',
  info: '#60A5FA',
  userBubble: '#7B1FA2',
  onUserBubble: '#FFFFFF',
  agentBubble: '#2A2A2A',
  onAgentBubble: '#F9F9F9',
  attachment: '#1E3A5F',
  attachmentBorder: '#2962FF',
  onAttachment: '#90CAF9',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export type AppTheme = MD3Theme & { colors: AppPalette };

function createTheme(base: MD3Theme, palette: AppPalette): AppTheme {
  return { ...base, roundness: radius.field, colors: { ...base.colors, ...palette } };
}

export const lightTheme = createTheme(MD3LightTheme, LIGHT_COLORS);
export const darkTheme = createTheme(MD3DarkTheme, DARK_COLORS);
