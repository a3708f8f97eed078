import {scheduleApi} from '~services/scheduleService';
import {buildAssignment} from '../../dev/fakeServer/schedule';
import {
  addNoteRoutes,
  noteApi,
  selectLoadedIds,
} from '../../dev/jest/noteResource';
import {
  advanceTime,
  createTestPhone,
  flushPromises,
  startSignedInStore,
  startStoreOn,
} from '../../dev/jest/testPhone';
import {signOut} from './thunks/session';

const {listNotes, pageNotes} = noteApi.endpoints;

let phone;
let notes;
let app;

const loadNotes = params =>
  app.dispatch(
    listNotes.initiate(params, {subscribe: false, forceRefetch: true}),
  );

const restartOffline = async () => {
  await app.stop();
  await phone.setOffline(true);
  app = await startStoreOn(phone);
};

beforeEach(async () => {
  phone = createTestPhone();
  notes = addNoteRoutes(phone.server);
  notes.push({id: 'a'}, {id: 'b'}, {id: 'c'});
  app = await startSignedInStore(phone);
  await loadNotes();
});

test('loads every page of an allPages query', async () => {
  const {data} = await loadNotes({limit: 1});

  expect(data.items).toEqual(notes);
});

test('shows the last response offline after a restart', async () => {
  await restartOffline();

  expect(await loadNotes()).toMatchObject({
    data: {items: notes},
    error: {code: 'offline'},
  });
});

test('shows every loaded page of a paged query offline', async () => {
  await app.dispatch(pageNotes.initiate({limit: 2}));
  await app.dispatch(pageNotes.initiate({limit: 2}, {direction: 'forward'}));
  await restartOffline();

  const {data} = await app.dispatch(pageNotes.initiate({limit: 2}));

  expect(data.pages.flatMap(page => page.items)).toEqual(notes);
});

test('shows an invalidated response while its refetch is in flight', async () => {
  phone.device.pushGateway.emitChange(['updates']);
  await advanceTime(500);
  phone.server.holdNextResponse('GET /notes');

  loadNotes();
  await flushPromises();

  expect(app.select(selectLoadedIds)).toEqual(['a', 'b', 'c']);
});

test('forgets a response once access to it is denied', async () => {
  phone.server.failNext('GET /notes', {status: 403, code: 'forbidden'});
  await loadNotes();
  await restartOffline();

  expect((await loadNotes()).data).toBeUndefined();
});

test('forgets the responses of an earlier role', async () => {
  phone.server.db.employees.find(({id}) => id === 'field').role = 'office';
  phone.device.pushGateway.emitChange(['employees']);
  await advanceTime(500);
  await restartOffline();

  expect((await loadNotes()).data).toBeUndefined();
});

test('evicts the oldest responses past the size cap', async () => {
  notes.push({id: 'd', text: 'x'.repeat(600000)});
  for (const search of ['oldest', 'older', 'newest']) {
    await loadNotes({search});
  }
  await restartOffline();

  expect((await loadNotes({search: 'oldest'})).data).toBeUndefined();
  expect((await loadNotes({search: 'newest'})).data).toBeDefined();
});

describe('a calendar week of 1.5 million characters', () => {
  const loadWeek = () =>
    app.dispatch(
      scheduleApi.endpoints.getCalendar.initiate({
        from: '2027-01-11',
        to: '2027-01-17',
      }),
    );

  beforeEach(async () => {
    phone.server.db.assignments.push(
      buildAssignment({address: 'x'.repeat(1_500_000)}),
    );
    await loadWeek();
    await restartOffline();
  });

  test('is there offline after a restart', async () => {
    expect((await loadWeek()).data.assignments).toHaveLength(1);
  });

  test('evicts no other response', async () => {
    expect((await loadNotes()).data).toBeDefined();
  });
});

test.each([
  ['a sign-out', () => app.dispatch(signOut())],
  [
    'a 401',
    () => {
      phone.server.db.sessions = {};
      return loadNotes();
    },
  ],
])('shows the next account nothing after %s', async (_name, endSession) => {
  await endSession();
  await app.signIn('field2');
  await restartOffline();

  expect((await loadNotes()).data).toBeUndefined();
});
