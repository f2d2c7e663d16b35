import type { FakeServices } from '../../fakes';
import type { FakeReaderBehaviour } from '../../fakes/ocrApi';
import { getApiUrl } from '../apiUrl';
import { SCENARIOS } from '../scenarios';
import { Select } from './Select';

const SLOW_DELAY_SECONDS = 10;

const SERVER_READERS = {
  real: { mode: 'real' },
  'fixed rows': { mode: 'fixed' },
  slow: { mode: 'real', delaySeconds: SLOW_DELAY_SECONDS },
  'server error': { mode: 'fail' },
};

const FAKE_READERS = {
  'fixed rows': {},
  slow: { delayMilliseconds: SLOW_DELAY_SECONDS * 1000 },
  'nothing found': { rows: [] },
  timeout: { fault: 'timeout' },
  'server error': { fault: 'unknown' },
  'session expired': { fault: 'invalid_token' },
  'not VIP': { fault: 'vip_required' },
} satisfies Record<string, FakeReaderBehaviour>;

function setServerReader(name: keyof typeof SERVER_READERS): void {
  void fetch(`${getApiUrl()}/dev/ocr`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(SERVER_READERS[name]),
  });
}

/** A scenario reads with the in-memory stand-in. Without one, the server reads. */
export function ReaderSelect({ services }: { services: FakeServices }) {
  const hasScenario = (new URLSearchParams(location.search).get('scenario') ?? '') in SCENARIOS;
  return (
    <>
      {hasScenario ? (
        <Select
          label="Report reader"
          options={Object.keys(FAKE_READERS) as (keyof typeof FAKE_READERS)[]}
          onChange={(name) => services.api.setReaderBehaviour(FAKE_READERS[name])}
        />
      ) : (
        <Select
          label="Report reader"
          options={Object.keys(SERVER_READERS) as (keyof typeof SERVER_READERS)[]}
          onChange={setServerReader}
        />
      )}
      <Select
        label="Photo picker"
        options={['picked', 'denied', 'noCamera', 'failed'] as const}
        onChange={services.imagePicker.setPickStatus}
      />
    </>
  );
}
