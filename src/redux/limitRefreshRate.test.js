import {limitRefreshRate} from './limitRefreshRate';

const refresh = jest.fn();
let scheduleRefresh;

/** Schedules a refresh every 100 ms, and returns how many ran. */
const countRefreshesDuring = durationMs => {
  refresh.mockClear();
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
    scheduleRefresh();
    jest.advanceTimersByTime(100);
  }
  return refresh.mock.calls.length;
};

beforeEach(() => {
  jest.useFakeTimers();
  refresh.mockClear();
  scheduleRefresh = limitRefreshRate(refresh);
});

afterEach(() => jest.useRealTimers());

test('refreshes every 300 ms during a short burst', () => {
  expect(countRefreshesDuring(3000)).toBe(10);
});

test('refreshes every 10 s while changes keep coming', () => {
  countRefreshesDuring(60000);

  expect(countRefreshesDuring(60000)).toBe(6);
});

test('is prompt again after a quiet time', () => {
  countRefreshesDuring(60000);
  jest.advanceTimersByTime(30000);

  expect(countRefreshesDuring(300)).toBe(1);
});

test('waits at most 10 s after the clock is set back', () => {
  countRefreshesDuring(300);
  jest.setSystemTime(Date.now() - 3600000);

  expect(countRefreshesDuring(10000)).toBe(1);
});

test('does not refresh after cancel', () => {
  scheduleRefresh();
  scheduleRefresh.cancel();
  jest.runAllTimers();

  expect(refresh).not.toHaveBeenCalled();
});
