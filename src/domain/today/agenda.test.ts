import { buildCycle } from '@dev/testing/cycle';
import { buildClock, buildMedication } from '@dev/testing/medication';
import { buildTask, buildTriggerShot } from '@dev/testing/reminder';
import { getDoseKey } from '@/domain/medication/doses';

import { countUnlistedMissedDoses, listAgendaItems, type DaySource } from './agenda';

function listKeys(fields: Partial<DaySource>, now: string) {
  const source = {
    date: '2027-01-15',
    cycles: [],
    medications: [],
    weekTasks: [],
    overdueTasks: [],
    olderMissedDoses: [],
  };
  return listAgendaItems({ ...source, ...fields }, buildClock(now)).map((item) =>
    item.type === 'dose'
      ? getDoseKey(item.dose)
      : (item.type === 'task' ? item.task : item.shot).id,
  );
}

describe('listAgendaItems', () => {
  it('orders by time, with untimed tasks first', () => {
    const triggerShot = buildTriggerShot({ id: 'trigger', dueAt: '2027-01-15T19:00:00Z' });
    const source = {
      cycles: [{ ...buildCycle(), triggerShot }],
      medications: [
        buildMedication({ startDate: '2027-01-15', times: ['07:00', '20:00'] }, { id: 'm' }),
      ],
      weekTasks: [
        buildTask({ id: 'timed', dueTime: '08:30' }),
        buildTask({ id: 'untimed' }),
        buildTask({ id: 'tomorrow', dueDate: '2027-01-16' }),
      ],
    };

    expect(listKeys(source, '2027-01-15T06:00:00Z')).toEqual([
      'untimed',
      'm/2027-01-15/07:00',
      'timed',
      'trigger',
      'm/2027-01-15/20:00',
    ]);
  });

  it('carries over last night’s unlogged dose, and counts the morning’s instead', () => {
    const medications = [
      buildMedication({ times: ['08:00', '20:00'], endDate: '2027-01-14' }, { id: 'm' }),
    ];
    const now = '2027-01-15T09:00:00Z';

    expect(listKeys({ medications }, now)).toEqual(['m/2027-01-14/20:00']);
    expect(countUnlistedMissedDoses(medications, buildClock(now))).toBe(1);
  });

  it('carries nothing over to a day other than today', () => {
    const medications = [buildMedication({ endDate: '2027-01-14' })];

    expect(listKeys({ medications }, '2027-01-16T09:00:00Z')).toEqual([]);
  });

  it('keeps an unconfirmed trigger shot after midnight', () => {
    const triggerShot = buildTriggerShot({ id: 'trigger', dueAt: '2027-01-14T23:30:00Z' });

    expect(
      listKeys({ cycles: [{ ...buildCycle(), triggerShot }] }, '2027-01-15T00:10:00Z'),
    ).toEqual(['trigger']);
  });
});
