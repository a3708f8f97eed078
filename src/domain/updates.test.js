import {buildUpdate} from '../../dev/fakeServer/updates';
import {applyUpdateActions} from './updates';

const buildAction = fields => ({id: 'action', payload: buildUpdate(fields)});
const listIds = updates => updates.map(update => update.id);

test('orders queued and stored updates by time, newest first', () => {
  const actual = applyUpdateActions(
    [buildUpdate({id: 'stored', createdAt: '2027-01-11T16:00:00Z'})],
    [
      buildAction({id: 'earlier', createdAt: '2027-01-11T15:00:00.000Z'}),
      buildAction({id: 'later', createdAt: '2027-01-11T16:00:00.500Z'}),
    ],
    {projectId: 'project'},
  );

  expect(listIds(actual)).toEqual(['later', 'stored', 'earlier']);
});

test('shows an update once while its photos upload', () => {
  const actual = applyUpdateActions([buildUpdate()], [buildAction()], {
    projectId: 'project',
  });

  expect(actual).toMatchObject([{id: 'update', isUnsent: true}]);
});

test('keeps a work order’s feed to its own and project-wide updates', () => {
  const actions = [
    buildAction({id: 'own', workOrderId: 'own'}),
    buildAction({id: 'project-wide'}),
    buildAction({id: 'sibling', workOrderId: 'sibling'}),
    buildAction({id: 'unrelated', projectId: 'unrelated'}),
  ];

  const actual = applyUpdateActions([], actions, {
    projectId: 'project',
    workOrderId: 'own',
  });

  expect(listIds(actual)).toEqual(['own', 'project-wide']);
});
