import type { ComponentType } from 'react';

import { ExportRow } from '@/components/export/ExportRow';
import { ModelKeyRow } from '@/components/model-key/ModelKeyRow';
import { NotificationsRow } from '@/components/notifications/NotificationsRow';
import { UsageRow } from '@/components/usage/UsageRow';
import { DefaultVoiceRow } from '@/components/voice/DefaultVoiceRow';
import { MicrophoneHintRow } from '@/components/voice/MicrophoneHintRow';
import { ReadAloudRow } from '@/components/voice/ReadAloudRow';
import type { TextKey } from '@/hooks/use-text';

import { AccountRow } from './AccountRow';
import { AppearanceRow } from './AppearanceRow';
import { DeleteAccountRow } from './DeleteAccountRow';
import { LanguageRow } from './LanguageRow';
import { OperatorStatusRow } from './OperatorStatusRow';
import { PasswordRow } from './PasswordRow';
import { SignOutRow } from './SignOutRow';

interface SettingsGroup {
  titleKey?: TextKey;
  /** Each renders a `ListRow`, or null when it does not apply. */
  rows: ComponentType[];
}

export const SETTINGS_GROUPS: SettingsGroup[] = [
  {
    titleKey: 'settings:groups.account',
    rows: [
      // Identity, credentials and data.
      AccountRow,
      PasswordRow,
      ExportRow,
    ],
  },
  {
    titleKey: 'models:group',
    rows: [
      // What agents run on, and how much they use.
      ModelKeyRow,
      UsageRow,
    ],
  },
  {
    titleKey: 'settings:groups.preferences',
    rows: [
      // How the app looks and behaves.
      AppearanceRow,
      LanguageRow,
      NotificationsRow,
    ],
  },
  {
    titleKey: 'voice:title',
    rows: [
      // Dictation and spoken replies.
      MicrophoneHintRow,
      ReadAloudRow,
      DefaultVoiceRow,
    ],
  },
  {
    titleKey: 'status:group',
    rows: [
      // Read-only information.
      OperatorStatusRow,
    ],
  },
  {
    rows: [
      // Actions that end the session.
      SignOutRow,
      DeleteAccountRow,
    ],
  },
];
