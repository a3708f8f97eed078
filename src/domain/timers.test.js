import sortBy from 'lodash-es/sortBy';
import CASES from '../../server/internal/timesheet/testdata/timers.json';
import {toInstant} from './localDate';
import {applyTimerEvents, findActiveTimer} from './timers';
import {applyTimers} from './timesheet';

const TIME_ZONE = 'America/New_York';
const TIMER_IDS = {
  A: '0b9f6a52-7c1e-4d3a-9a55-2f1d8c6e4b70',
  B: '6d1c0e3e-52f4-4f0b-8d0c-7a9a3b1e5c22',
};

const getInstant = (time, day = '01') =>
  toInstant(`2026-06-${day}T${time}:00-04:00`);

const buildEvent = (type, timer, occurredAt, activity = 'travel') => ({
  type,
  id: TIMER_IDS[timer],
  occurredAt: toInstant(occurredAt),
  activity,
});

const buildTimers = (...events) => applyTimerEvents([], events, TIME_ZONE);

describe('the cases that the server also passes', () => {
  test.each(CASES)('$name', ({timeZone, actions, expected}) => {
    const events = actions.map(({type, timer, occurredAt}) =>
      buildEvent(type, timer, occurredAt),
    );
    const timers = applyTimerEvents([], events, timeZone);

    const entries = applyTimers([], timers, getInstant('12:00', '15'));

    expect(sortBy(entries, 'start')).toMatchObject(
      expected.map(({timer, start, end, flags}) => ({
        timerId: TIMER_IDS[timer],
        start: toInstant(start),
        end: toInstant(end),
        flags,
        status: 'submitted',
      })),
    );
  });
});

describe('applyTimers', () => {
  const eveningTimers = buildTimers(
    buildEvent('start', 'A', getInstant('20:00')),
  );

  test('splits a running timer at midnight, with the ids that the server gives', () => {
    const entries = applyTimers([], eveningTimers, getInstant('00:00', '02'));

    expect(entries).toMatchObject([
      {id: TIMER_IDS.A, status: 'submitted'},
      {id: '372743b6-327a-5ee0-a4d3-454cadac0234', status: 'running'},
    ]);
  });

  test('stops a timer after 16 hours', () => {
    const entries = applyTimers([], eveningTimers, getInstant('13:00', '02'));

    expect(entries[1]).toMatchObject({
      end: getInstant('12:00', '02'),
      flags: ['auto_stopped'],
    });
  });

  test('splits at 01:00 where a clock change skips midnight', () => {
    const start = buildEvent('start', 'A', '2026-09-05T22:00:00-04:00');
    const timers = applyTimerEvents([], [start], 'America/Santiago');

    const entries = applyTimers([], timers, '2026-09-06T06:00:00Z');

    expect(entries[0].end).toBe(toInstant('2026-09-06T01:00:00-03:00'));
  });

  test('gives a stop before the start no length', () => {
    const timers = buildTimers(
      buildEvent('start', 'A', getInstant('08:00')),
      buildEvent('finish', 'A', getInstant('07:00')),
    );

    expect(applyTimers([], timers, getInstant('09:00'))).toMatchObject([
      {end: getInstant('08:00'), flags: ['clock_skew']},
    ]);
  });

  test('undoes the server’s auto-stop when an earlier Finish is queued', () => {
    const storedEntries = applyTimers(
      [],
      eveningTimers,
      getInstant('13:00', '02'),
    );
    const storedTimer = {
      ...eveningTimers[0],
      endedAt: getInstant('12:00', '02'),
      flags: ['auto_stopped'],
    };
    const finish = buildEvent('finish', 'A', getInstant('22:00'));
    const timers = applyTimerEvents([storedTimer], [finish], TIME_ZONE);

    expect(
      applyTimers(storedEntries, timers, getInstant('13:00', '02')),
    ).toMatchObject([{end: getInstant('22:00'), flags: []}]);
  });

  test('keeps an admin’s correction of a timer that the server has ended', () => {
    const finish = buildEvent('finish', 'A', getInstant('22:00'));
    const storedTimer = {...eveningTimers[0], endedAt: finish.occurredAt};
    const timers = applyTimerEvents([storedTimer], [finish], TIME_ZONE);
    const corrected = [{timerId: TIMER_IDS.A, end: getInstant('21:00')}];

    expect(applyTimers(corrected, timers, getInstant('23:00'))).toBe(corrected);
  });
});

describe('findActiveTimer', () => {
  const start = buildEvent('start', 'A', getInstant('08:00'));
  const pause = buildEvent('pause', 'A', getInstant('10:00'));

  test('shows a paused timer until it is finished', () => {
    const finish = buildEvent('finish', 'A', getInstant('11:00'));
    const now = getInstant('12:00', '05');

    expect(findActiveTimer(buildTimers(start, pause), now)).toMatchObject({
      state: 'paused',
      clockSeconds: 7200,
    });
    expect(findActiveTimer(buildTimers(start, pause, finish), now)).toBeNull();
  });

  test('carries the clock on after Resume', () => {
    const resume = buildEvent('start', 'B', getInstant('10:30'));

    expect(
      findActiveTimer(buildTimers(start, pause, resume), getInstant('11:00')),
    ).toMatchObject({state: 'running', clockStart: getInstant('08:30')});
  });

  test.each([
    ['another target', buildEvent('start', 'B', getInstant('10:30'), 'office')],
    ['another day', buildEvent('start', 'B', getInstant('08:00', '02'))],
  ])('starts the clock from zero on %s', (_, next) => {
    expect(
      findActiveTimer(buildTimers(start, pause, next), next.occurredAt),
    ).toMatchObject({clockStart: next.occurredAt});
  });

  test('has none after 16 hours', () => {
    expect(
      findActiveTimer(buildTimers(start), getInstant('00:00', '02')),
    ).toBeNull();
  });

  test('has none once an admin has stopped it', () => {
    const halted = {...buildTimers(start)[0], haltedAt: getInstant('09:00')};

    expect(findActiveTimer([halted], getInstant('10:00'))).toBeNull();
  });

  test('ignores a stopped timer that a wrong clock put in the future', () => {
    const timers = buildTimers(
      buildEvent('start', 'B', getInstant('08:00', '20')),
      buildEvent('pause', 'B', getInstant('08:00')),
      start,
    );

    expect(findActiveTimer(timers, getInstant('09:00')).id).toBe(TIMER_IDS.A);
  });
});
