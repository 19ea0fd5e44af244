import type { ComponentType } from 'react';

import type { DraftEditor } from '@/hooks/chat/use-draft';
import type { AgentPublic } from '@/types/api.generated';

import { AttachButton } from './AttachButton';
import { DictateButton } from './DictateButton';
import { DraftAttachments } from './DraftAttachments';
import { LengthWarning } from './LengthWarning';
import { SendButton } from './SendButton';
import { SpeakerToggle } from './SpeakerToggle';

export interface ComposerPartProps extends DraftEditor {
  agent: AgentPublic;
}

/** Above the text field, or at the start or the end of the toolbar beneath it. */
export type ComposerSlot = 'header' | 'leading' | 'trailing';

export const COMPOSER_PARTS: { slot: ComposerSlot; Part: ComponentType<ComposerPartProps> }[] = [
  { slot: 'header', Part: LengthWarning },
  { slot: 'header', Part: DraftAttachments },
  { slot: 'leading', Part: AttachButton },
  { slot: 'leading', Part: SpeakerToggle },
  { slot: 'trailing', Part: DictateButton },
  { slot: 'trailing', Part: SendButton },
];
