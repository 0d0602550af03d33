// Cancels react-query's timers when a test file ends. One pending garbage collection timer, even an
// unreferenced one, keeps the file's whole copy of the app in memory, and Jest kills a worker that
// takes over 500 ms to free its memory and exit.
import { timeoutManager } from '@tanstack/react-query';

const timers: NodeJS.Timeout[] = [];
let hasFileEnded = false;

function trackTimer(timer: NodeJS.Timeout): NodeJS.Timeout {
  timers.push(timer);
  // A request that outlives the file starts a timer when it settles.
  if (hasFileEnded) {
    clearTimeout(timer);
  }
  return timer;
}

timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => trackTimer(setTimeout(callback, delay)),
  setInterval: (callback, delay) => trackTimer(setInterval(callback, delay)),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

afterAll(() => {
  hasFileEnded = true;
  timers.forEach((timer) => clearTimeout(timer));
});
