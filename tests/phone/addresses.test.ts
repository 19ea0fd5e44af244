import { getServerUrl } from '@/services/device/server-url';
import { extractAccountPath } from '@/utils/links';

afterEach(() => {
  jest.restoreAllMocks();
  delete process.env.EXPO_PUBLIC_SERVER_URL;
});

test('a release build refuses an http server address', () => {
  jest.replaceProperty(globalThis as unknown as { __DEV__: boolean }, '__DEV__', false);
  process.env.EXPO_PUBLIC_SERVER_URL = 'http://deskmates.example.com';

  expect(getServerUrl).toThrow('must use https');
});

test.each([
  ['deskmates://activity?tab=jobs', '/activity?tab=jobs'],
  ['deskmates:///notes', '/notes'],
  ['deskmates://', null],
  ['deskmates://magic?token=secret', null],
  ['https://example.com/notes', null],
])('the link %s is deferred as %s', (url, expected) => {
  expect(extractAccountPath(url)).toBe(expected);
});
