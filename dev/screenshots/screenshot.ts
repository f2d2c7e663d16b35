import type { LocaleName } from '../fakes/locales';
import type { Step } from './steps';

/** One screen in one state. Each `dev/screenshots/AREA.screenshots.ts` exports a list of them. */
export interface Screenshot {
  name: string;
  /** A file name in `dev/scenarios/`, without its suffix. Omitted for a fresh install. */
  scenario?: string;
  now?: string;
  locale?: LocaleName;
  /** The state to capture is a loading placeholder, which is otherwise waited out. */
  isLoading?: boolean;
  /** Bring the app from its first screen to the state to capture. */
  steps?: Step[];
}
