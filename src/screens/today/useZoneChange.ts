import { useEffect } from 'react';
import { z } from 'zod';

import type { TimeZone } from '@/domain/time/types';
import { toLocalDateTime } from '@/domain/time/zone';
import { useClock } from '@/hooks/useClock';
import { useSetting, type Setting } from '@/store/settingsStore';

const ACKNOWLEDGED_ZONE_SETTING: Setting<TimeZone | null> = {
  key: 'acknowledgedZone',
  schema: z.string().nullable(),
  defaultValue: null,
};

export interface ZoneChange {
  previousZone: TimeZone;
  acknowledge(): void;
}

/**
 * Returns the change that the user has yet to acknowledge. A zone with the same clock reading, and
 * any zone while `isIgnored`, is accepted silently.
 */
export function useZoneChange(isIgnored: boolean): ZoneChange | null {
  const { now, zone } = useClock();
  const [previousZone, setAcknowledgedZone] = useSetting(ACKNOWLEDGED_ZONE_SETTING);
  const isNotable =
    !isIgnored &&
    previousZone !== null &&
    toLocalDateTime(now, previousZone).time !== toLocalDateTime(now, zone).time;

  useEffect(() => {
    if (previousZone !== zone && !isNotable) {
      void setAcknowledgedZone(zone);
    }
  }, [previousZone, zone, isNotable, setAcknowledgedZone]);

  return isNotable ? { previousZone, acknowledge: () => setAcknowledgedZone(zone) } : null;
}
