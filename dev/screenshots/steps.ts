import type { Page } from '@playwright/test';

import { openTab, pickValue, press, setSqlFault, typeText } from '../browser/actions';
import type { SqlFault } from '../fakes/sqlJsDriver';
import type { Screenshot } from './screenshot';

/** A step that is not a function is the name of a button to press. */
export type Step = string | RegExp | ((page: Page) => Promise<unknown>);

export async function runSteps(page: Page, steps: readonly Step[]): Promise<void> {
  for (const step of steps) {
    await (typeof step === 'function' ? step(page) : press(page, step));
  }
}

/** Defines one screenshot of `scenario` for each entry of `stepsByName`. */
export function defineScreenshots(
  scenario: string,
  stepsByName: Record<string, Step[]>,
): Screenshot[] {
  return Object.entries(stepsByName).map(([name, steps]) => ({ name, scenario, steps }));
}

export function selectTab(name: string): Step {
  return (page) => openTab(page, name);
}

export function chooseOption(name: string | RegExp): Step {
  return (page) => press(page, name, 'radio');
}

export function toggleControl(name: string | RegExp, role: 'switch' | 'checkbox' = 'switch'): Step {
  return (page) => press(page, name, role);
}

export function fillField(label: string, text: string): Step {
  return (page) => typeText(page, label, text);
}

export function pickField(name: RegExp, value: string): Step {
  return (page) => pickValue(page, name, value);
}

export function injectSqlFault(fault: SqlFault): Step {
  return (page) => setSqlFault(page, fault);
}

export function waitForText(text: string | RegExp, state?: 'detached'): Step {
  return (page) => page.getByText(text).last().waitFor({ state });
}

export function scrollToText(text: string | RegExp, block: ScrollLogicalPosition = 'start'): Step {
  return (page) =>
    page
      .getByText(text)
      .last()
      .evaluate((element, position) => element.scrollIntoView({ block: position }), block);
}
