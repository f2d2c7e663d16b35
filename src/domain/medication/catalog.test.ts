import { suggestMedications } from './catalog';

it.each([
  [' gonal F', { name: 'Gonal-f', unit: 'IU', route: 'injection' }],
  ['LUPRON', { name: 'Lupron', unit: 'units', route: 'injection' }],
  ['果纳', { name: '果纳芬', unit: 'IU', route: 'injection' }],
])('suggests a name, unit and route for "%s"', (text, suggestion) => {
  expect(suggestMedications(text)).toEqual([suggestion]);
});

it('puts names that start with the text first', () => {
  expect(
    suggestMedications('gest')
      .map(({ name }) => name)
      .slice(0, 2),
  ).toEqual(['Gestone', 'Progesterone in oil']);
});

it('suggests nothing for blank text', () => {
  expect(suggestMedications('  ')).toEqual([]);
});
