import { adStateSchema, isInterstitialDue, recordChatOpen } from '@/utils/interstitial-cap';

/** Opens a chat at each time on a new install, and returns the times that showed an ad. */
function listAdSeconds(openSeconds: number[]): number[] {
  let state = adStateSchema.parse(undefined);
  return openSeconds.filter((second) => {
    const currentTime = new Date(second * 1000);
    const isDue = isInterstitialDue(state, currentTime);
    state = recordChatOpen(state, isDue ? currentTime : null);
    return isDue;
  });
}

test('skips the first open and allows every third, however far apart they are', () => {
  expect(listAdSeconds([1000, 2000, 3000, 4000, 5000, 6000])).toEqual([3000, 6000]);
});

test('waits three minutes, however many chats are opened', () => {
  expect(listAdSeconds([0, 5, 10, 20, 30, 40, 189, 190])).toEqual([10, 190]);
});
