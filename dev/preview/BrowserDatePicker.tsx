import { type ReactElement, useState } from 'react';
import { ConfirmSheet } from '~/components/ui/ConfirmSheet';
import { FONT_FAMILIES } from '~/components/ui/fonts';
import { useTheme } from '~/components/ui/theme';
import type { DatePickerProps } from '~/services/datePicker';

export function BrowserDatePicker({
  title,
  mode,
  value,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  const { scheme, colors } = useTheme();
  const [inputValue, setInputValue] = useState(value);
  return (
    <ConfirmSheet title={title} onConfirm={() => onSelect(inputValue)} onClose={onCancel}>
      <input
        aria-label={title}
        type={mode === 'date' ? 'date' : 'datetime-local'}
        defaultValue={value}
        max={mode === 'date' ? '9999-12-31' : '9999-12-31T23:59'}
        onChange={(event) => setInputValue(event.target.value || value)}
        style={{
          padding: 14,
          borderRadius: 10,
          fontFamily: FONT_FAMILIES.regular.upright,
          fontSize: 19,
          color: colors.foreground,
          background: colors.inset,
          colorScheme: scheme,
        }}
      />
    </ConfirmSheet>
  );
}
