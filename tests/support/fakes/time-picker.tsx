import { TextInput } from 'react-native';

import type { TimePickerComponent } from '@/services/device/time-picker';

export const FakeTimePicker: TimePickerComponent = ({ value, onChange }) => (
  <TextInput aria-label="Time picker" value={value} onChangeText={onChange} />
);
