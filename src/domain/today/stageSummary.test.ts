import { buildCycle } from '@dev/testing/cycle';
import { buildTriggerShot } from '@dev/testing/reminder';

import { findDueStage, isTriggerTimeDue, summarizeStage } from './stageSummary';

// Stimulation starts on 3 January, the trigger is planned for the 12th and retrieval for the 14th.
const cycle = buildCycle({ currentStage: 'stimulation' });

it('gives the stage day and the days to the next milestone', () => {
  expect(summarizeStage(cycle, '2027-01-05')).toMatchObject({
    day: 3,
    progress: 1 / 3,
    milestone: { type: 'retrieval', remainingDays: 9 },
  });
});

it('predicts no milestone while the plan is behind', () => {
  expect(summarizeStage(cycle, '2027-01-13')).toMatchObject({
    day: 11,
    progress: 1,
    milestone: null,
  });
});

it.each([
  ['2027-01-10', false],
  ['2027-01-11', true],
])('on %s returns %s from isTriggerTimeDue', (today, isNeeded) => {
  expect(isTriggerTimeDue(cycle, today)).toBe(isNeeded);
});

it('asks about the trigger stage only once the shot has a time', () => {
  expect(findDueStage(cycle, '2027-01-12')).toBeUndefined();
  expect(findDueStage({ ...cycle, triggerShot: buildTriggerShot() }, '2027-01-12')?.type).toBe(
    'trigger',
  );
});
