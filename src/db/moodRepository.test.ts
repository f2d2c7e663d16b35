import { openDatabase } from '@dev/testing/backup';
import { buildClock } from '@dev/testing/medication';

import { listMoodEntries, saveMoodEntry } from './moodRepository';

const CLOCK = buildClock('2027-01-14T09:00:00Z');

describe('saveMoodEntry', () => {
  it('keeps the tags and note when only the mood changes', async () => {
    const { driver } = await openDatabase();
    const note = '加油 🌱 "it\'s fine"; --';
    await saveMoodEntry(driver, { date: '2027-01-14', mood: 2, tags: ['sore'], note }, CLOCK);

    await saveMoodEntry(driver, { date: '2027-01-14', mood: 4 }, CLOCK);

    expect(await listMoodEntries(driver, '2027-01-01', '2027-01-31')).toEqual([
      { id: expect.any(String), date: '2027-01-14', mood: 4, tags: ['sore'], note },
    ]);
  });

  it('rejects a new entry for a future date', async () => {
    const { driver } = await openDatabase();

    await expect(saveMoodEntry(driver, { date: '2027-01-15', mood: 3 }, CLOCK)).rejects.toThrow(
      'date must not be after 2027-01-14, received 2027-01-15',
    );
  });
});

it('listMoodEntries includes both ends of the range, earliest first', async () => {
  const { driver } = await openDatabase();
  for (const date of ['2027-01-04', '2027-01-03', '2027-01-02', '2027-01-01']) {
    await saveMoodEntry(driver, { date, mood: 3 }, CLOCK);
  }

  const entries = await listMoodEntries(driver, '2027-01-02', '2027-01-03');

  expect(entries.map(({ date }) => date)).toEqual(['2027-01-02', '2027-01-03']);
});
