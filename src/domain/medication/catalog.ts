import type { DoseUnit, Route } from './types';

const MAX_SUGGESTION_COUNT = 5;

/** Holds no amount: that comes only from the user's prescription. */
export interface MedicationSuggestion {
  name: string;
  unit: DoseUnit;
  route: Route;
}

const NAMES_BY_FORM: readonly { unit: DoseUnit; route: Route; names: string }[] = [
  {
    unit: 'IU',
    route: 'injection',
    names:
      'Gonal-f, Menopur, Follistim, Puregon, Bemfola, Ovaleap, Fostimon, Bravelle, Merional, Meriofert, Pergoveris, Luveris, Pregnyl, Novarel, Gonasi, Follitropin alfa, Follitropin beta, Urofollitropin, Menotropins, Lutropin alfa, Chorionic gonadotropin, 果纳芬, 普丽康, 乐芮',
  },
  {
    unit: 'mcg',
    route: 'injection',
    names: 'Rekovelle, Elonva, Ovidrel, Ovitrelle, Ganirelix, Follitropin delta, 艾泽',
  },
  {
    unit: 'mg',
    route: 'injection',
    names:
      'Cetrotide, Cetrorelix, Orgalutran, Fyremadel, Prostap, Decapeptyl, Diphereline, Gonapeptyl, Triptorelin, Progesterone in oil, Gestone, Prolutex, Lubion, Delestrogen, Clexane, Lovenox, Enoxaparin, 达必佳, 达菲林',
  },
  { unit: 'units', route: 'injection', names: 'Lupron, Leuprolide' },
  { unit: 'ml', route: 'injection', names: 'Buserelin injection, Suprecur injection' },
  { unit: 'mcg', route: 'nasal', names: 'Synarel, Nafarelin, Buserelin nasal spray' },
  {
    unit: 'mg',
    route: 'vaginal',
    names:
      'Cyclogest, Crinone, Endometrin, Lutigest, Utrogestan, Prometrium, Susten, Progesterone pessary',
  },
  {
    unit: 'mg',
    route: 'oral',
    names:
      'Estradiol, Estrace, Progynova, Letrozole, Femara, Clomid, Clomifene, Duphaston, Dydrogesterone, Norethisterone, Provera, Cabergoline, Dostinex, Doxycycline, Azithromycin, Medrol, Methylprednisolone, Aspirin',
  },
  { unit: 'mcg', route: 'oral', names: 'Folic acid' },
  { unit: 'tablet', route: 'oral', names: 'Contraceptive pill' },
  { unit: 'other', route: 'patch', names: 'Estradiol patch, Estradot, Evorel, Vivelle-Dot' },
];

const CATALOG = NAMES_BY_FORM.flatMap(({ names, unit, route }) =>
  names.split(', ').map((name) => ({ name, unit, route })),
);

/** Ignores letter case, spaces and hyphens, so that "gonal F" equals "Gonal-f". */
export function normalizeMedicationName(name: string): string {
  return name.toLowerCase().replace(/[\s-]/g, '');
}

/** Returns the names that start with `text`, then those that contain it. */
export function suggestMedications(text: string): MedicationSuggestion[] {
  const query = normalizeMedicationName(text);
  if (query === '') {
    return [];
  }
  const matches = CATALOG.map((suggestion) => ({
    suggestion,
    index: normalizeMedicationName(suggestion.name).indexOf(query),
  }));
  return [
    ...matches.filter(({ index }) => index === 0),
    ...matches.filter(({ index }) => index > 0),
  ]
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ suggestion }) => suggestion);
}
