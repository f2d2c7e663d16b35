import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { LocalDate } from '@/domain/time/types';

/** The picker is open while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** A `LocalDate` in date mode, a `TimeOfDay` in time mode. */
  value: string;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onConfirm(value: string): void;
  onCancel(): void;
}

/** A gradient from the top left corner to the bottom right one. */
export interface GradientViewProps {
  colors: readonly string[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}
