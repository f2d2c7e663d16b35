import { account } from './account';
import { common } from './common';
import { cycle } from './cycle';
import { dose } from './dose';
import { embryo } from './embryo';
import { guidance } from './guidance';
import { insight } from './insight';
import { me } from './me';
import { medication } from './medication';
import { mood } from './mood';
import { onboarding } from './onboarding';
import { reminder } from './reminder';
import { result } from './result';
import { scan } from './scan';
import { today } from './today';

export const en = {
  common,
  onboarding,
  cycle,
  guidance,
  medication,
  dose,
  today,
  reminder,
  result,
  mood,
  me,
  account,
  scan,
  embryo,
  insight,
};
