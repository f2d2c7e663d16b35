import { createInstant } from '@/domain/time/instant';
import type { LocalDate, TimeOfDay, TimeZone } from '@/domain/time/types';
import { toInstant, toLocalDateTime } from '@/domain/time/zone';

import type { DateTimePickerProps } from '../nativeViews';

type PickerMode = DateTimePickerProps['mode'];
type PickerValues = Pick<DateTimePickerProps, 'mode' | 'value' | 'minDate' | 'maxDate'>;

/**
 * A time is picked in UTC, so that DST cannot shift it. A date is picked in the phone's zone,
 * because Android's calendar reads its limits in that zone whatever `timeZoneName` says.
 */
function getPickerZone(mode: PickerMode, deviceZone: TimeZone): TimeZone {
  return mode === 'date' ? deviceZone : 'UTC';
}

export function toNativeProps(
  { mode, value, minDate, maxDate }: PickerValues,
  deviceZone: TimeZone,
) {
  const zone = getPickerZone(mode, deviceZone);
  const createDate = (date: LocalDate, time: TimeOfDay) => new Date(toInstant(date, time, zone));
  return {
    mode,
    timeZoneName: zone,
    value: mode === 'date' ? createDate(value, '12:00') : createDate('2000-01-01', value),
    minimumDate: minDate ? createDate(minDate, '00:00') : undefined,
    maximumDate: maxDate ? createDate(maxDate, '23:59') : undefined,
  };
}

export function fromNativeValue(pickedDate: Date, mode: PickerMode, deviceZone: TimeZone): string {
  const instant = createInstant(pickedDate.getTime());
  return toLocalDateTime(instant, getPickerZone(mode, deviceZone))[mode];
}
