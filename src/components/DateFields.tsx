import { type ReactElement, useState } from 'react';
import { useLanguage } from '~/hooks/useLanguage';
import { formatDate, formatDateTime } from '~/lib/time/formatTime';
import { getToday, type LocalTime, setWallClock, toWallClock } from '~/lib/time/localTime';
import { useServices } from '~/services/context';
import type { DatePickerProps } from '~/services/datePicker';
import type { FieldProps } from './ui/FormField';
import { SelectField } from './ui/SelectField';

interface PickerFieldProps
  extends FieldProps, Pick<DatePickerProps, 'mode' | 'value' | 'onSelect'> {
  valueText: string | null;
  placeholder?: string;
}

function PickerField({ mode, value, onSelect, ...fieldProps }: PickerFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: string): void {
    setIsOpen(false);
    onSelect(selectedValue);
  }

  return (
    <>
      <SelectField
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <DatePicker
          title={fieldProps.label}
          mode={mode}
          value={value}
          onSelect={selectValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD`, or null to show `placeholder`. */
  date: string | null;
  placeholder?: string;
  onChange: (date: string) => void;
}

export function DateField({ date, onChange, ...fieldProps }: DateFieldProps): ReactElement {
  const language = useLanguage();
  return (
    <PickerField
      mode="date"
      value={date ?? getToday()}
      valueText={date && formatDate(date, language)}
      onSelect={onChange}
      {...fieldProps}
    />
  );
}

interface DateTimeFieldProps extends FieldProps {
  time: LocalTime;
  onChange: (time: LocalTime) => void;
}

export function DateTimeField({ time, onChange, ...fieldProps }: DateTimeFieldProps): ReactElement {
  const language = useLanguage();
  return (
    <PickerField
      mode="datetime"
      value={toWallClock(time)}
      valueText={formatDateTime(time, language)}
      onSelect={(wallClock) => onChange(setWallClock(time, wallClock))}
      {...fieldProps}
    />
  );
}
