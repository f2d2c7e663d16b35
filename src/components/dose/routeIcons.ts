import type { IconName } from '@/components/ui';
import type { Route } from '@/domain/medication/types';

export const ROUTE_ICONS: Record<Route, IconName> = {
  injection: 'needle',
  oral: 'pill',
  vaginal: 'water-outline',
  patch: 'bandage',
  nasal: 'spray',
};
