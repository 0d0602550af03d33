// Changes the state of the phone under a running app.
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const getRealTime = Date.now;
const appStateListeners = new Set<(appState: AppStateStatus) => void>();

beforeEach(() => {
  Date.now = getRealTime;
  jest.mocked(AppState.addEventListener).mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Moves the wall clock forward without running timers. */
export function advanceClock(minutes: number) {
  const getTime = Date.now;
  Date.now = () => getTime() + minutes * 60_000;
}

export function setAppState(appState: AppStateStatus) {
  act(() => appStateListeners.forEach((listener) => listener(appState)));
}

export function suspendApp(minutes: number) {
  setAppState('background');
  advanceClock(minutes);
  setAppState('active');
}
