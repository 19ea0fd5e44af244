import { Share } from 'react-native';

export interface TextSharingService {
  /** Opens the system's share sheet. */
  shareText(text: string): Promise<void>;
}

export const deviceTextSharing: TextSharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
