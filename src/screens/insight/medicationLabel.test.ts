import { getMedicationLabel } from './medicationLabel';

it('getMedicationLabel adds the route only to a name that is taken by two routes', () => {
  const medications = [
    { name: 'Progynova', route: 'oral' },
    { name: 'progynova', route: 'vaginal' },
    { name: 'Menopur', route: 'injection' },
  ] as const;

  expect(medications.map((medication) => getMedicationLabel(medication, medications))).toEqual([
    'Progynova (Oral)',
    'progynova (Vaginal)',
    'Menopur',
  ]);
});
