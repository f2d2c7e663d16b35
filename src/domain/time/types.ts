import { z } from 'zod';

/** A calendar date with no zone: `YYYY-MM-DD`. */
export type LocalDate = string;
/** A wall-clock time: `HH:mm`. */
export type TimeOfDay = string;
/** A UTC instant in whole seconds, `YYYY-MM-DDTHH:mm:ssZ`, so string order is time order. */
export type Instant = string;
/** An IANA zone id such as `Europe/Berlin`. */
export type TimeZone = string;
/** 0 is Sunday and 6 is Saturday. */
export type Weekday = number;

export interface LocalDateTime {
  date: LocalDate;
  time: TimeOfDay;
}

export interface ClockReading {
  now: Instant;
  zone: TimeZone;
  today: LocalDate;
}

export const localDateSchema = z.iso.date();
export const timeOfDaySchema = z.iso.time({ precision: -1 });
export const instantSchema = z.iso.datetime({ precision: 0 });
