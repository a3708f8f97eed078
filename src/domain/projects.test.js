import {
  canSchedule,
  getNextPhaseDate,
  getNextWorkDate,
  getTimelineSpan,
} from './projects';

const SURVEY = {start: '2027-01-04', end: '2027-01-08', done: true};
const INSTALL = {start: '2027-01-23', end: '2027-01-23', done: false};

test('places a phase within the dates of the whole plan, whatever its order', () => {
  expect(getTimelineSpan(SURVEY, [INSTALL, SURVEY])).toEqual({
    start: 0,
    end: 0.25,
  });
});

test('gives a one-day phase a day of the timeline', () => {
  expect(getTimelineSpan(INSTALL, [SURVEY, INSTALL])).toEqual({
    start: 0.95,
    end: 1,
  });
});

test('starts a new phase the day after the plan ends', () => {
  expect(getNextPhaseDate([INSTALL, SURVEY], '2027-01-11')).toBe('2027-01-24');
});

test.each([
  [[], '2027-01-12'],
  [[{...SURVEY, done: false}], '2027-01-12'],
  [[SURVEY, INSTALL], '2027-01-23'],
])(
  'plans new work for the unfinished plan, from tomorrow on (%#)',
  (phases, expected) => {
    expect(getNextWorkDate(phases, '2027-01-11')).toBe(expected);
  },
);

test.each([
  [{status: 'in_progress', projectStatus: 'on_hold'}, true],
  [{status: 'done'}, false],
  [{archivedAt: '2027-01-11T16:00:00Z'}, false],
  [{projectArchivedAt: '2027-01-11T16:00:00Z'}, false],
  [{projectStatus: 'cancelled'}, false],
])('decides whether %j can be scheduled', (workOrder, expected) => {
  expect(canSchedule(workOrder)).toBe(expected);
});
