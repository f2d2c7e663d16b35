import { normalizeMedicationName, type MedicationTotal } from '@/domain/insight/report';
import { i18n } from '@/i18n';

type NamedMedication = Pick<MedicationTotal, 'name' | 'route'>;

/** Adds the route when `medications` holds the same name by another route. */
export function getMedicationLabel(
  { name, route }: NamedMedication,
  medications: readonly NamedMedication[],
): string {
  const isAmbiguous = medications.some(
    (other) =>
      other.route !== route &&
      normalizeMedicationName(other.name) === normalizeMedicationName(name),
  );
  return isAmbiguous
    ? i18n.t('insight.nameWithRoute', { name, route: i18n.t(`medication.routes.${route}`) })
    : name;
}
