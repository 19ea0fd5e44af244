import { darkTheme, lightTheme } from '@/constants/theme';

const SURFACES = ['background', 'surface', 'surfaceVariant'] as const;
const TEXT_COLORS = [
  'onSurface',
  'onSurfaceVariant',
  'primary',
  'error',
  'success',
  'warning',
] as const;

const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface] as const)),
  // `outline` is the colour of placeholders.
  ['outline', 'surface'],
  ['outline', 'background'],
  ['primary', 'agentBubble'],
  ['onAgentBubble', 'agentBubble'],
  ['onAgentBubble', 'background'],
  ['onUserBubble', 'userBubble'],
  ['onAttachment', 'attachment'],
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onSurface', 'primaryContainer'],
  ['onError', 'error'],
  ['onErrorContainer', 'errorContainer'],
  ['onWarningContainer', 'warningContainer'],
  ['onSurfaceVariant', 'warningContainer'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
] as const;

/** Accepts `#RRGGBB` and the opaque `rgba(r, g, b, 1)` of Paper's defaults. */
function calculateLuminance(color: string): number {
  const channels = color.startsWith('#')
    ? color.match(/\w\w/g)!.map((digits) => parseInt(digits, 16))
    : color.match(/\d+/g)!.map(Number);
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = channels[index]! / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function calculateContrast(...colors: [string, string]): number {
  const luminances = colors.map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test('the formula gives the WCAG ratio of #777777 on white', () => {
  expect(calculateContrast('#777777', 'rgba(255, 255, 255, 1)')).toBeCloseTo(4.48);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors }) => {
  test.each(COLOR_PAIRS)('%s on %s has a contrast of 4.5:1', (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
