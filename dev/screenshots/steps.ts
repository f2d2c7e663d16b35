import type { Page } from '@playwright/test';

import { openTab, press } from '../browser/actions';

/** A step that is not a function is the name of a button to press. */
export type Step = string | RegExp | ((page: Page) => Promise<unknown>);

export function runSteps(...steps: Step[]) {
  return async (page: Page) => {
    for (const step of steps) {
      await (typeof step === 'function' ? step(page) : press(page, step));
    }
  };
}

export function selectTab(name: string): Step {
  return (page) => openTab(page, name);
}

export function chooseOption(name: string | RegExp): Step {
  return (page) => press(page, name, 'radio');
}

export function scrollToText(text: string | RegExp): Step {
  return (page) =>
    page
      .getByText(text)
      .last()
      .evaluate((element) => element.scrollIntoView());
}
