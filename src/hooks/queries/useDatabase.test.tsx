import { act, renderHook } from '@testing-library/react-native';
import { QueryClientProvider } from '@tanstack/react-query';

import { ServicesContext } from '@/services/appServices';
import { createFakeServices } from '@dev/fakes';

import { createQueryClient } from './queryClient';
import { useDatabaseQuery } from './useDatabase';

function renderQuery(read, readFields) {
  const services = createFakeServices();
  const queryClient = createQueryClient();
  return renderHook(
    () => {
      const query = useDatabaseQuery(['test'], read);
      readFields(query);
      return { query };
    },
    {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </ServicesContext>
      ),
    },
  );
}

// A screen reads `data` for its header, and its deferred body reads the status only later.
it('reports a failed read to a caller that has read only data so far', async () => {
  jest.useFakeTimers();
  const { result } = renderQuery(
    () => Promise.reject(new Error('disk I/O error')),
    (query) => query.data,
  );

  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(result.current.query.status).toBe('error');
});
