import { formatTokenCount } from '@/utils/usage';

test.each([
  [0, 'en', '0'],
  [999, 'en', '999'],
  [12_540, 'en', '12.5K'],
  [12_540, 'es', '12,5K'],
  [999_900, 'en', '1M'],
  [1_250_000, 'zh', '1.25M'],
] as const)('formats %d tokens in %s as %s', (tokenCount, language, expectedText) => {
  expect(formatTokenCount(tokenCount, language)).toBe(expectedText);
});
