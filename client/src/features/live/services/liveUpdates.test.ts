import { focusManager, onlineManager, QueryObserver } from '@tanstack/react-query';

import { createQueryClient } from '@/shared/api/queryClient';

import { startLiveUpdates } from './liveUpdates';

const JITTER_MS = 500;

let sockets;
let queryClient;
let onStatusChange;
let stopLiveUpdates;

class FakeWebSocket {
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    sockets.push(this);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  sockets = [];
  queryClient = createQueryClient();
  onStatusChange = jest.fn();
  stopLiveUpdates = startLiveUpdates({
    credentials: { apiUrl: 'https://127.0.0.1', token: 'secret', facilityId: 'facility-1' },
    queryClient,
    onStatusChange,
    onAlert: jest.fn(),
  });
});

afterEach(() => {
  stopLiveUpdates();
  focusManager.setFocused(undefined);
  onlineManager.setOnline(true);
  jest.restoreAllMocks();
});

function receiveEvent(event) {
  sockets.at(-1).onmessage({ data: JSON.stringify(event) });
}

function receiveChange(resources, visitId = null, wardId = null) {
  receiveEvent({ type: 'occupancy.changed', resources, visit_id: visitId, ward_id: wardId });
}

/** Also waits out the refetch that follows a connection. */
async function acceptConnection() {
  receiveEvent({ type: 'ready' });
  await jest.advanceTimersByTimeAsync(6000);
}

/** Caches a query as a screen does, and returns the function that refetches it. */
function addQuery(queryKey, { isFocused = true, data = 'data' } = {}) {
  const queryFn = jest.fn(async () => data);
  const options = { queryKey, queryFn, initialData: data, enabled: isFocused };
  new QueryObserver(queryClient, options).subscribe(jest.fn());
  return queryFn;
}

function addWardCharts(wardId, visitId) {
  const data = { results: [{ visit: { id: visitId } }] };
  return addQuery(['ward_charts', { ward_id: wardId }], { data });
}

test('the token travels in the first message and not in the URL', () => {
  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://127.0.0.1/live');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"secret","facility_id":"facility-1"}');
});

test('an event refetches only the resources and the visit that it names', async () => {
  await acceptConnection();
  const keys = [['beds', 'picker'], ['transfers'], ['visit', 'a', 'notes'], ['visit', 'b']];
  const queryFns = keys.map((key) => addQuery(key));

  receiveChange(['beds'], 'a');
  await jest.advanceTimersByTimeAsync(JITTER_MS);

  expect(queryFns.map(({ mock }) => mock.calls.length)).toEqual([1, 0, 1, 0]);
});

test("a new note refetches the charts of its patient's ward only", async () => {
  await acceptConnection();
  const queryFns = [addWardCharts('general', 'a'), addWardCharts('icu', 'b')];

  receiveChange([], 'a');
  await jest.advanceTimersByTimeAsync(JITTER_MS);

  expect(queryFns.map(({ mock }) => mock.calls.length)).toEqual([1, 0]);
});

test('an admission refetches the charts of an open ward', async () => {
  await acceptConnection();
  const fetchCharts = addWardCharts('general', 'a');

  receiveChange(['beds'], 'new visit');
  await jest.advanceTimersByTimeAsync(JITTER_MS);

  expect(fetchCharts).toHaveBeenCalledTimes(1);
});

test("a change in one ward does not refetch another ward's list", async () => {
  await acceptConnection();
  const filters = [{ ward_id: 'general', limit: 500 }, { status: 'active' }, { ward_id: 'icu' }];
  const queryFns = filters.map((filter) => addQuery(['visits', filter]));

  receiveChange(['visits'], 'a', 'general');
  await jest.advanceTimersByTimeAsync(JITTER_MS);

  expect(queryFns.map(({ mock }) => mock.calls.length)).toEqual([1, 1, 0]);
});

test('an event marks an unfocused screen stale without refetching it', async () => {
  await acceptConnection();
  const fetchBeds = addQuery(['beds'], { isFocused: false });

  receiveChange(['beds']);
  await jest.advanceTimersByTimeAsync(JITTER_MS);

  expect(fetchBeds).not.toHaveBeenCalled();
  expect(queryClient.getQueryState(['beds']).isInvalidated).toBe(true);
});

test('a refetch waits for its jitter', async () => {
  await acceptConnection();
  const fetchBeds = addQuery(['beds']);

  receiveChange(['beds']);
  await jest.advanceTimersByTimeAsync(JITTER_MS - 1);

  expect(fetchBeds).not.toHaveBeenCalled();
});

test('events within 5 s of a refetch cause one more refetch afterwards', async () => {
  await acceptConnection();
  const fetchBeds = addQuery(['beds']);

  for (let second = 0; second < 5; second += 1) {
    receiveChange(['beds']);
    await jest.advanceTimersByTimeAsync(1000);
  }
  expect(fetchBeds).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(15_000);
  expect(fetchBeds).toHaveBeenCalledTimes(2);
});

test('an event does not cancel a slow refetch', async () => {
  await acceptConnection();
  const fetchBeds = addQuery(['beds']);
  fetchBeds.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 9000, 'new')));

  receiveChange(['beds']);
  await jest.advanceTimersByTimeAsync(1000);
  receiveChange(['beds']);
  await jest.advanceTimersByTimeAsync(9000);

  expect(queryClient.getQueryData(['beds'])).toBe('new');
});

test('with the socket closed, the app polls every 30 s', async () => {
  await acceptConnection();
  const fetchDashboard = addQuery(['dashboard']);

  sockets[0].onclose({ code: 1006 });
  await jest.advanceTimersByTimeAsync(90_000 + JITTER_MS);

  expect(onStatusChange).toHaveBeenLastCalledWith('polling');
  expect(fetchDashboard).toHaveBeenCalledTimes(3);
});

test('a socket without heartbeats counts as closed', async () => {
  receiveEvent({ type: 'ready' });

  await jest.advanceTimersByTimeAsync(35_000);

  expect(onStatusChange).toHaveBeenLastCalledWith('polling');
});

test('a heartbeat keeps the socket live', async () => {
  receiveEvent({ type: 'ready' });

  await jest.advanceTimersByTimeAsync(25_000);
  receiveEvent({ type: 'heartbeat' });
  await jest.advanceTimersByTimeAsync(25_000);

  expect(onStatusChange).toHaveBeenLastCalledWith('live');
});

test('a reconnection refetches the focused screen', async () => {
  await acceptConnection();
  const fetchDashboard = addQuery(['dashboard']);

  sockets[0].onclose({ code: 1006 });
  await jest.advanceTimersByTimeAsync(2000);
  await acceptConnection();

  expect(fetchDashboard).toHaveBeenCalledTimes(1);
});

test('in the background the app neither connects nor polls', async () => {
  const fetchDashboard = addQuery(['dashboard']);

  focusManager.setFocused(false);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(sockets.map(({ close }) => close.mock.calls.length)).toEqual([1]);
  expect(fetchDashboard).not.toHaveBeenCalled();
});

test.each([
  ['to the foreground', (isActive) => focusManager.setFocused(isActive)],
  ['online', (isActive) => onlineManager.setOnline(isActive)],
])('returning %s reconnects and refetches', async (_name, setActive) => {
  const fetchDashboard = addQuery(['dashboard']);
  setActive(false);

  setActive(true);
  await acceptConnection();

  expect(sockets).toHaveLength(2);
  expect(fetchDashboard).toHaveBeenCalledTimes(1);
});
