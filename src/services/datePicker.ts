import type { ComponentType } from 'react';

export interface DatePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  /** Wall-clock text without a zone: `YYYY-MM-DD`, or `YYYY-MM-DDTHH:mm` in `datetime` mode. */
  value: string;
  onSelect: (value: string) => void;
  onCancel: () => void;
}

/** Shows the platform's picker for as long as it is mounted. */
export type DatePickerComponent = ComponentType<DatePickerProps>;
