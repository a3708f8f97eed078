import {toInstant} from './localDate';
import {applyEntryChanges, summarizeDay} from './timesheet';

const buildEntry = (start, end) => ({
  start: toInstant(start),
  end: end && toInstant(end),
});

const summarizeEntries = (date, entries) =>
  summarizeDay(date, entries, {
    timeZone: 'America/New_York',
    now: toInstant('2026-11-02T10:00:00-05:00'),
  });

describe('summarizeDay', () => {
  test('counts overlapping time once', () => {
    const day = summarizeEntries('2026-06-01', [
      buildEntry('2026-06-01T08:00-04:00', '2026-06-01T12:00-04:00'),
      buildEntry('2026-06-01T09:00-04:00', '2026-06-01T10:00-04:00'),
      buildEntry('2026-06-01T11:00-04:00', '2026-06-01T13:00-04:00'),
    ]);

    expect(day.workedSeconds).toBe(5 * 3600);
  });

  test('gives each day its part of an entry that crosses midnight and a clock change', () => {
    const entries = [
      buildEntry('2026-10-31T22:00-04:00', '2026-11-01T03:00-05:00'),
    ];

    expect(summarizeEntries('2026-10-31', entries).items[0].seconds).toBe(
      2 * 3600,
    );
    expect(summarizeEntries('2026-11-01', entries).items[0].seconds).toBe(
      4 * 3600,
    );
  });

  test('leaves out an entry that ends as the day begins', () => {
    const entry = buildEntry(
      '2026-05-31T22:00-04:00',
      '2026-06-01T00:00-04:00',
    );

    expect(summarizeEntries('2026-06-01', [entry]).items).toEqual([]);
  });

  test('counts a running entry up to now', () => {
    const day = summarizeEntries('2026-11-02', [
      buildEntry('2026-11-02T08:00-05:00'),
    ]);

    expect(day.workedSeconds).toBe(2 * 3600);
  });
});

describe('applyEntryChanges', () => {
  test('does not add an entry that the server already has', () => {
    const entries = [{id: 'a', note: 'stored'}];
    const change = {type: 'create', id: 'a', fields: {note: 'queued'}};

    expect(applyEntryChanges(entries, [change])).toEqual(entries);
  });

  test('applies changes in order', () => {
    const entries = applyEntryChanges(
      [{id: 'a'}],
      [
        {type: 'create', id: 'b', fields: {note: 'first'}},
        {type: 'update', id: 'b', fields: {note: 'second'}},
        {type: 'delete', id: 'a'},
      ],
    );

    expect(entries).toMatchObject([{id: 'b', note: 'second'}]);
  });
});
