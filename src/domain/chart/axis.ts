const MAX_INTERVAL_COUNT = 4;
const MAX_LOG_INTERVAL_COUNT = 6;
const STEP_MULTIPLIERS = [1, 2, 5];
/** From this ratio of largest to smallest value, a linear axis flattens the small ones to 0. */
const LOG_AXIS_MIN_RATIO = 500;

export interface ValueAxis {
  /** Ascending and evenly spaced on screen. */
  ticks: number[];
  isLogarithmic: boolean;
  /** Returns 0 for the first tick and 1 for the last. */
  getFraction(value: number): number;
}

function removeBinaryError(value: number): number {
  return Number(value.toPrecision(12));
}

/** Starts at 0 and steps by 1, 2 or 5 times a power of ten, and by at least `minStep`. */
export function createLinearAxis(maxValue: number, minStep = 0): ValueAxis {
  const rawStep = Math.max((maxValue || 1) / MAX_INTERVAL_COUNT, minStep);
  const magnitude = 10 ** Math.floor(Math.log10(rawStep));
  const step = magnitude * (STEP_MULTIPLIERS.find((item) => item * magnitude >= rawStep) ?? 10);
  const intervalCount = Math.ceil(removeBinaryError((maxValue || 1) / step));
  return {
    ticks: Array.from({ length: intervalCount + 1 }, (_, index) => removeBinaryError(index * step)),
    isLogarithmic: false,
    getFraction: (value) => value / (intervalCount * step),
  };
}

/** With `hasZero`, the lowest tick is an extra one that stands for 0. */
function createLogAxis(minValue: number, maxValue: number, hasZero: boolean): ValueAxis {
  const minExponent = Math.floor(Math.log10(minValue));
  const decadeCount = Math.ceil(Math.log10(maxValue)) - minExponent;
  const exponentStep = Math.ceil(decadeCount / MAX_LOG_INTERVAL_COUNT);
  const powers = Array.from({ length: Math.ceil(decadeCount / exponentStep) + 1 }, (_, index) =>
    removeBinaryError(10 ** (minExponent + index * exponentStep)),
  );
  const ticks = hasZero ? [0, ...powers] : powers;
  return {
    ticks,
    isLogarithmic: true,
    getFraction: (value) =>
      value === 0
        ? 0
        : ((Math.log10(value) - minExponent) / exponentStep + Number(hasZero)) / (ticks.length - 1),
  };
}

/** Returns an axis that holds all `values`, none of which may be negative. */
export function createValueAxis(values: readonly number[]): ValueAxis {
  const maxValue = Math.max(0, ...values);
  const minPositiveValue = Math.min(...values.filter((value) => value > 0));
  return maxValue / minPositiveValue >= LOG_AXIS_MIN_RATIO
    ? createLogAxis(minPositiveValue, maxValue, values.includes(0))
    : createLinearAxis(maxValue);
}

/** Thins ascending `labels` to at least `minDistance` apart, preferring the last, then the first. */
export function selectSpacedLabels<Label extends { x: number }>(
  labels: readonly Label[],
  minDistance: number,
): Label[] {
  const firstX = labels[0]?.x ?? 0;
  return labels.reduceRight<Label[]>((selectedLabels, label, index) => {
    const [nextLabel] = selectedLabels;
    const isClearOfFirst = index === 0 || label.x - firstX >= minDistance;
    const isSelected = !nextLabel || (isClearOfFirst && nextLabel.x - label.x >= minDistance);
    return isSelected ? [label, ...selectedLabels] : selectedLabels;
  }, []);
}
