import type { TimePickerComponent } from '@/services/device/time-picker';

export const PreviewTimePicker: TimePickerComponent = ({ value, colorScheme, onChange }) => (
  <input
    type="time"
    aria-label="Time picker"
    value={value}
    onChange={({ target }) => target.value && onChange(target.value)}
    style={{ colorScheme, margin: '0 16px 16px', padding: 12, font: '18px system-ui' }}
  />
);
