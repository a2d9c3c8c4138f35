import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { ConfirmSheet } from '~/components/ui/ConfirmSheet';
import { useTheme } from '~/components/ui/theme';
import { useLanguage } from '~/hooks/useLanguage';
import { DATE_LOCALES } from '~/lib/time/formatTime';
import type { DatePickerComponent, DatePickerProps } from '~/services/datePicker';

// The value is wall-clock text, so the pickers run in UTC, where no zone can shift it.
const TIME_ZONE = 'UTC';

function parseValue({ mode, value }: DatePickerProps): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `${value}:00Z`);
}

function formatValue(date: Date, mode: DatePickerProps['mode']): string {
  return date.toISOString().slice(0, mode === 'date' ? 10 : 16);
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const { title, mode, onSelect, onCancel } = props;
  const { scheme, colors } = useTheme();
  const language = useLanguage();
  const [date, setDate] = useState(() => parseValue(props));
  return (
    <ConfirmSheet
      title={title}
      onConfirm={() => onSelect(formatValue(date, mode))}
      onClose={onCancel}
    >
      <DateTimePicker
        value={date}
        mode={mode}
        display="inline"
        locale={DATE_LOCALES[language]}
        timeZoneName={TIME_ZONE}
        themeVariant={scheme}
        accentColor={colors.accent}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
    </ConfirmSheet>
  );
}

function openAndroidDialog(mode: 'date' | 'time', value: Date): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      timeZoneName: TIME_ZONE,
      onValueChange: (_event, selectedDate) => resolve(selectedDate),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no combined picker, so `datetime` mode opens two dialogs in turn. */
function AndroidDatePicker(props: DatePickerProps): null {
  const openDialogs = useEffectEvent(async () => {
    let date = await openAndroidDialog('date', parseValue(props));
    if (date && props.mode === 'datetime') date = await openAndroidDialog('time', date);
    if (date) props.onSelect(formatValue(date, props.mode));
    else props.onCancel();
  });
  useEffect(() => {
    void openDialogs();
  }, []);
  return null;
}

export const DatePicker: DatePickerComponent =
  Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
