import { useEffect, useRef, useState } from 'react';
import { createRoot } from 'react-dom/client';

import type { FakeServices } from '../../fakes';
import { LOCALES } from '../../fakes/locales';
import { SCENARIOS } from '../scenarios';
import { DeviceControls } from './DeviceControls';
import { Select } from './Select';

const REFRESH_INTERVAL_MS = 500;

const parameters = new URLSearchParams(window.location.search);

function reloadWithParameter(name: string, value: string): void {
  parameters.set(name, value);
  window.location.search = parameters.toString();
}

function Preview() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  // A new object at each interval, so that the controls show the clock and the tray as they change.
  const [{ services }, setFrameState] = useState<{ services?: FakeServices }>({});

  useEffect(() => {
    const timer = setInterval(
      () => setFrameState({ services: frameRef.current?.contentWindow?.fakeServices }),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <iframe ref={frameRef} title="Tendril" src={`app.html?${parameters}`} />
      <aside>
        <h2>Dev panel</h2>
        <Select
          label="Scenario"
          options={['none', ...Object.keys(SCENARIOS)]}
          initialValue={parameters.get('scenario')}
          onChange={(name) => reloadWithParameter('scenario', name)}
        />
        <Select
          label="Locale"
          options={Object.keys(LOCALES)}
          initialValue={parameters.get('locale')}
          onChange={(name) => reloadWithParameter('locale', name)}
        />
        {services && <DeviceControls services={services} />}
      </aside>
    </>
  );
}

createRoot(document.getElementById('root') as HTMLElement).render(<Preview />);
