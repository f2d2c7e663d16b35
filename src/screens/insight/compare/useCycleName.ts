import { useTranslation } from 'react-i18next';

import type { Cycle } from '@/domain/cycle/types';
import { useFormatter } from '@/hooks/useFormatter';

/** Returns a function for text such as "Antagonist, 6 Jan 2027". */
export function useCycleName(): (cycle: Cycle) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return ({ protocol, startDate }) =>
    t('insight.compare.cycleName', {
      protocol: t(`cycle.protocols.${protocol}`),
      date: formatDate(startDate, 'withYear'),
    });
}
