import { deviceClipboard } from '@/services/device/clipboard';
import type { TextSharingService } from '@/services/device/text-sharing';

/** Most desktop browsers have no share sheet, so the preview copies the text. */
export const previewTextSharing: TextSharingService = { shareText: deviceClipboard.copyText };
