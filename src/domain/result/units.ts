export const KNOWN_MARKERS = ['E2', 'LH', 'FSH', 'P4', 'HCG', 'AMH'] as const;
export const MARKERS = [...KNOWN_MARKERS, 'other'] as const;

export type KnownMarker = (typeof KNOWN_MARKERS)[number];
export type Marker = (typeof MARKERS)[number];

export interface Quantity {
  value: number;
  unit: string;
}

interface MarkerUnits {
  baseUnit: string;
  /** The value in each unit that equals 1 `baseUnit`. */
  factorByUnit: Record<string, number>;
  /** In `baseUnit`. It catches typing errors, and is not a clinical threshold. */
  recheckLimit: number;
}

const GONADOTROPIN_UNITS = { baseUnit: 'IU/L', factorByUnit: { 'IU/L': 1, 'mIU/mL': 1, 'U/L': 1 } };

const UNITS_BY_MARKER: Record<KnownMarker, MarkerUnits> = {
  E2: {
    baseUnit: 'pg/mL',
    factorByUnit: { 'pg/mL': 1, 'pmol/L': 3.671, 'ng/L': 1 },
    recheckLimit: 20_000,
  },
  LH: { ...GONADOTROPIN_UNITS, recheckLimit: 300 },
  FSH: { ...GONADOTROPIN_UNITS, recheckLimit: 300 },
  P4: {
    baseUnit: 'ng/mL',
    factorByUnit: { 'ng/mL': 1, 'nmol/L': 3.18, 'µg/L': 1 },
    recheckLimit: 200,
  },
  HCG: { ...GONADOTROPIN_UNITS, recheckLimit: 300_000 },
  AMH: {
    baseUnit: 'ng/mL',
    factorByUnit: { 'ng/mL': 1, 'pmol/L': 7.14, 'µg/L': 1 },
    recheckLimit: 30,
  },
};

export function getUnits(marker: KnownMarker): string[] {
  return Object.keys(UNITS_BY_MARKER[marker].factorByUnit);
}

export function getBaseUnit(marker: KnownMarker): string {
  return UNITS_BY_MARKER[marker].baseUnit;
}

function getFactor(marker: KnownMarker, unit: string): number {
  const factor = UNITS_BY_MARKER[marker].factorByUnit[unit];
  if (factor === undefined) {
    throw new Error(`unit must be one of ${getUnits(marker).join(', ')}, received ${unit}`);
  }
  return factor;
}

/** A value of marker `other` has no conversion, and is returned as it is. */
export function convertHormoneValue(
  { marker, value, unit }: Quantity & { marker: Marker },
  targetUnit: string,
): number {
  if (marker === 'other') {
    return value;
  }
  // Rounding removes the binary error that would put 73,420 pmol/L just under 20,000 pg/mL.
  const convertedValue = (value * getFactor(marker, targetUnit)) / getFactor(marker, unit);
  return Number(convertedValue.toPrecision(12));
}

/** Returns the value in the marker's other system of units, or null when it has only one. */
export function getAlternateQuantity(result: Quantity & { marker: Marker }): Quantity | null {
  const { marker } = result;
  if (marker === 'other') {
    return null;
  }
  const factor = getFactor(marker, result.unit);
  const unit = getUnits(marker).find((candidate) => getFactor(marker, candidate) !== factor);
  return unit === undefined ? null : { value: convertHormoneValue(result, unit), unit };
}

export function isAtRecheckLimit(result: Quantity & { marker: Marker }): boolean {
  if (result.marker === 'other') {
    return false;
  }
  const { baseUnit, recheckLimit } = UNITS_BY_MARKER[result.marker];
  return convertHormoneValue(result, baseUnit) >= recheckLimit;
}
