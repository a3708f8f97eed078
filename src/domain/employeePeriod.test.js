import {buildReportDay, HOUR} from '../../dev/jest/reportFixtures';
import {listReportedDays, suggestBreak, suggestShift} from './employeePeriod';

const TIME_ZONE = 'America/Los_Angeles';

const buildEmptyDay = (date, fields) =>
  buildReportDay({date, workedSeconds: 0, ...fields});

const DAYS = ['2027-01-04', '2027-01-05', '2027-01-06'].map(date =>
  buildEmptyDay(date),
);

const listDates = (entries, timeOff = []) =>
  listReportedDays({days: DAYS, timeOff}, entries, TIME_ZONE).map(
    day => day.date,
  );

describe('listReportedDays', () => {
  test('puts an overnight entry on both of its days', () => {
    const entry = {start: '2027-01-05T06:00:00Z', end: '2027-01-05T10:00:00Z'};

    expect(listDates([entry])).toEqual(['2027-01-04', '2027-01-05']);
  });

  test('keeps an entry that ends at midnight off the next day', () => {
    const entry = {start: '2027-01-05T06:00:00Z', end: '2027-01-05T08:00:00Z'};

    expect(listDates([entry])).toEqual(['2027-01-04']);
  });

  test('keeps an empty entry at midnight on the day that starts then', () => {
    const entry = {start: '2027-01-05T08:00:00Z', end: '2027-01-05T08:00:00Z'};

    expect(listDates([entry])).toEqual(['2027-01-05']);
  });

  test('lists days off', () => {
    const timeOff = {from: '2027-01-05', to: '2027-01-06'};

    expect(listDates([], [timeOff])).toEqual(['2027-01-05', '2027-01-06']);
  });
});

test('suggests half an hour in the middle of an entry as its break', () => {
  const entry = {start: '2027-01-04T15:02:10Z', end: '2027-01-05T01:04:00Z'};

  expect(suggestBreak(entry)).toEqual({
    start: '2027-01-04T19:45:00Z',
    end: '2027-01-04T20:15:00Z',
  });
});

describe('suggestShift', () => {
  test('prefers an assigned day with no time', () => {
    const days = [
      buildEmptyDay('2027-01-04', {assignedSeconds: 4 * HOUR}),
      buildEmptyDay('2027-01-05'),
    ];

    expect(suggestShift(days, TIME_ZONE, '2027-01-11T16:00:00Z')).toEqual({
      start: '2027-01-04T16:00:00Z',
      end: '2027-01-04T20:00:00Z',
    });
  });

  test('leaves out an end that would be in the future', () => {
    expect(suggestShift(DAYS, TIME_ZONE, '2027-01-05T18:00:00Z')).toEqual({
      start: '2027-01-05T16:00:00Z',
    });
  });
});
