import { createRoot } from 'react-dom/client';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import { App } from '@/App';
import { createDatabase } from '@/db/database';
import { createInstant } from '@/domain/time/instant';
import type { AppServices } from '@/services/appServices';
import { createThreadYielder } from '@/services/threadYielder';

import { createFakeServices, type FakeServices } from '../fakes';
import { LOCALES, type LocaleName } from '../fakes/locales';
import { applySeed } from '../scenarios/scenario';
import { setFontScale } from './fontScale';
import { SCENARIOS } from './scenarios';
import { createBrowserAccountServices } from './services/account';
import { createBrowserCaptureServices } from './services/capture';
import { createBrowserFileServices } from './services/files';
import { createBrowserScanServices } from './services/scan';
import { createBrowserSettingsStorage, readDatabaseFile, writeDatabaseFile } from './storage';

declare global {
  interface Window {
    /** For the dev panel, the screenshots and the end-to-end tests. */
    fakeServices: FakeServices;
    setFontScale(scale: number): void;
    waitBeforeLaunch?(): Promise<void>;
  }
}

const parameters = new URLSearchParams(window.location.search);
const scenario = SCENARIOS[parameters.get('scenario') ?? ''];
const localeName = parameters.get('locale') ?? '';

// A scenario lives in memory. Without one, the data is kept in localStorage across reloads.
const fakes = createFakeServices({
  now: parameters.get('now') ?? scenario?.now ?? createInstant(Date.now()),
  zone:
    parameters.get('zone') ??
    (scenario ? undefined : Intl.DateTimeFormat().resolvedOptions().timeZone),
  locale: localeName in LOCALES ? (localeName as LocaleName) : undefined,
  sqlJs: {
    config: { locateFile: () => sqlWasmUrl },
    ...(scenario ? {} : { file: readDatabaseFile(), onCommit: writeDatabaseFile }),
  },
});
if (scenario) {
  await applySeed(fakes, scenario.seed);
}

// A phone runs SQLite on another thread, so its event loop turns between statements.
const yieldThread = createThreadYielder();
const database = createDatabase({
  execute: (...statement) => yieldThread().then(() => fakes.sqlDriver.execute(...statement)),
});

const services: AppServices = {
  ...fakes,
  database,
  ...(scenario ? {} : { settingsStorage: createBrowserSettingsStorage() }),
  ...createBrowserAccountServices(fakes),
  ...createBrowserCaptureServices(fakes),
  ...createBrowserFileServices(fakes),
  ...createBrowserScanServices(fakes),
};

window.fakeServices = fakes;
window.setFontScale = setFontScale;
// The benchmark times start-up from here, after the seeding.
await window.waitBeforeLaunch?.();
createRoot(document.getElementById('root') as HTMLElement).render(<App services={services} />);
