import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { createQueryClient } from '@/shared/api/queryClient';

import { useWardChartPrefetch } from './useWardChartPrefetch';

const mockApi = { get: jest.fn(async () => ({ data: { results: [] } })) };

jest.mock('@/shared/session/SessionProvider', () => ({ useSession: () => ({ api: mockApi }) }));
jest.mock('@/shared/session/FacilityContext', () => ({ usePermission: () => true }));

beforeEach(() => {
  jest.useFakeTimers();
  mockApi.get.mockClear();
});

/** Returns the function that renders a ward's list as just fetched. */
function openWard(wardId) {
  const queryClient = createQueryClient();
  return renderHook((id) => useWardChartPrefetch(id, Date.now()), {
    initialProps: wardId,
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
  }).rerender;
}

test('a list refetch after 4 minutes keeps the cached charts', async () => {
  const renderList = openWard('general');
  await jest.advanceTimersByTimeAsync(4 * 60_000);

  renderList('general');

  expect(mockApi.get).toHaveBeenCalledTimes(1);
});

test('a list refetch after 5 minutes fetches the charts again', async () => {
  const renderList = openWard('general');
  await jest.advanceTimersByTimeAsync(5 * 60_000);

  renderList('general');

  expect(mockApi.get).toHaveBeenCalledTimes(2);
});

test('opening a ward fetches its charts, however recent the cached ones are', async () => {
  const renderList = openWard('general');
  renderList('icu');
  await jest.advanceTimersByTimeAsync(1000);

  renderList('general');

  expect(mockApi.get).toHaveBeenNthCalledWith(3, '/wards/general/charts');
});

test('the list of all wards fetches no charts', () => {
  openWard(undefined);

  expect(mockApi.get).not.toHaveBeenCalled();
});
