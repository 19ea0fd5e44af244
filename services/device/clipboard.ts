import { setStringAsync } from 'expo-clipboard';

export interface ClipboardService {
  copyText(text: string): Promise<void>;
}

export const deviceClipboard: ClipboardService = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
