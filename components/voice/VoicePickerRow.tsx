import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { tints } from '@/constants/theme';
import { useVoices } from '@/hooks/voice/use-voices';

import { VoiceSheet, type VoiceChoiceProps } from './VoiceSheet';

export function VoicePickerRow(props: VoiceChoiceProps): ReactElement {
  const { findVoice } = useVoices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="account-voice"
        tint={tints.pink}
        title={props.title}
        description={findVoice(props.voiceId)?.name ?? props.defaultLabel}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && <VoiceSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
