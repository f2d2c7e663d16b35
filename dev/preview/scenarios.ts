import type { Scenario } from '../scenarios/scenario';

const modules = import.meta.glob<Scenario>('../scenarios/*.scenario.ts', {
  eager: true,
  import: 'scenario',
});

/** `dev/scenarios/NAME.scenario.ts` is the scenario NAME. */
export const SCENARIOS: Record<string, Scenario> = Object.fromEntries(
  Object.entries(modules).map(([path, scenario]) => [
    path.replace(/^.*\/|\.scenario\.ts$/g, ''),
    scenario,
  ]),
);
