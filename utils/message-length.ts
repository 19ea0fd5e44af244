import { MAX_MESSAGE_LENGTH } from '@/constants/limits';

/** Counts code points, as the server does. A code point takes one or two UTF-16 units. */
export function isMessageTooLong(text: string): boolean {
  if (text.length <= MAX_MESSAGE_LENGTH) return false;
  return text.length > 2 * MAX_MESSAGE_LENGTH || [...text].length > MAX_MESSAGE_LENGTH;
}
