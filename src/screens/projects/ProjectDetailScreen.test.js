import {fireEvent, screen} from '@testing-library/react-native';
import {buildPhase, buildProject} from '../../../dev/fakeServer/projects';
import {buildWorkOrder} from '../../../dev/fakeServer/workOrders';
import {renderApp} from '../../../dev/jest/renderApp';
import {
  enterText,
  pressButton,
  pressByRole,
} from '../../../dev/jest/renderScreen';
import {advanceTime, createTestPhone} from '../../../dev/jest/testPhone';

const HOUR = 3600;
const ARCHIVED_AT = '2027-01-04T16:00:00Z';

const openProject = async (
  fields,
  {signInAs = 'admin', workOrders = []} = {},
) => {
  const phone = createTestPhone();
  const {db} = phone.server;
  db.projects.push(buildProject(fields));
  db.phases.push(
    buildPhase(),
    buildPhase({id: 'install', name: 'Install', end: '2027-01-15'}),
  );
  db.workOrders.push(...workOrders);
  await renderApp(phone, {signInAs, link: 'projects/project'});
  return phone.server;
};

const chooseStatus = async label => {
  await pressButton('More actions');
  await pressButton('Change status');
  await pressByRole('radio', label);
};

describe('summary', () => {
  test('says how far the work is over its estimate', async () => {
    await openProject({
      summary: {workedSeconds: 10 * HOUR, estimatedSeconds: 8 * HOUR},
    });

    expect(await screen.findByText('2h over the estimate')).toBeOnTheScreen();
  });

  test('compares the labour cost with the quote', async () => {
    await openProject({
      summary: {
        workedSeconds: 21 * HOUR,
        labourCost: '630.00',
        quoteSubtotal: '2520.00',
      },
    });

    expect(await screen.findByText('Labor $630.00 (25%)')).toBeOnTheScreen();
  });

  test('shows the quote to the office, which gets no labour cost', async () => {
    await openProject({
      summary: {workedSeconds: 21 * HOUR, quoteSubtotal: '2520.00'},
    });

    expect(
      await screen.findByText('Quoted $2,520.00 pre-tax'),
    ).toBeOnTheScreen();
  });
});

describe('next step', () => {
  test('leads from the plan to the first work order', async () => {
    await openProject();

    await pressButton('Add a work order to assign a crew');

    expect(await screen.findByText('New work order')).toBeVisible();
  });

  test('completes a project whose work orders are all done', async () => {
    const server = await openProject({
      workOrderCount: 2,
      doneWorkOrderCount: 2,
    });

    await pressButton('Complete project');

    expect(server.db.projects[0].status).toBe('completed');
  });

  test('starts on the work orders of a project with no plan', async () => {
    const phone = createTestPhone();
    phone.server.db.projects.push(buildProject({workOrderCount: 1}));

    await renderApp(phone, {signInAs: 'office', link: 'projects/project'});

    expect(screen.getByRole('radio', {name: 'Work orders'})).toBeChecked();
  });
});

describe('plan', () => {
  test('adds a phase after the last one', async () => {
    const server = await openProject();

    await pressButton('Add phase');
    fireEvent.changeText(screen.getByLabelText('Phase name'), 'Handover');
    await pressButton('Save');

    expect(server.db.phases[2]).toMatchObject({
      name: 'Handover',
      start: '2027-01-16',
      end: '2027-01-16',
    });
  });

  test('shows a done mark before the server answers', async () => {
    const server = await openProject();
    server.holdNextResponse('PATCH /plan-phases/:id');

    await pressByRole('checkbox', 'Survey done');

    expect(screen.getByRole('checkbox', {name: 'Survey done'})).toBeChecked();
  });

  test('takes a done mark back when it could not be saved', async () => {
    const server = await openProject();
    server.failNext('PATCH /plan-phases/:id', {status: 500, code: 'internal'});

    await pressByRole('checkbox', 'Survey done');

    expect(
      screen.getByRole('checkbox', {name: 'Survey done'}),
    ).not.toBeChecked();
  });

  test('reorders by button', async () => {
    const server = await openProject();

    await pressButton('Reorder Install');
    await pressButton('Move up');

    expect(server.db.phases.map(({name}) => name)).toEqual([
      'Install',
      'Survey',
    ]);
  });

  test('deletes a phase after a confirmation', async () => {
    const server = await openProject();

    await pressButton(/^Survey/);
    await pressButton('Delete phase');
    await pressButton('Delete');

    expect(server.db.phases.map(({name}) => name)).toEqual(['Install']);
  });
});

describe('status', () => {
  test('says how many jobs a cancellation takes, and waits', async () => {
    const server = await openProject({futureAssignmentCount: 3});

    await chooseStatus('Cancelled');

    expect(screen.getByText(/cancels 3 upcoming jobs/)).toBeOnTheScreen();
    expect(server.db.projects[0].status).toBe('active');
  });

  test.each([
    [/^Cancel 3 upcoming jobs/, true],
    [/^Keep 3 upcoming jobs/, false],
  ])('puts a project on hold with the choice %s', async (choice, expected) => {
    const server = await openProject({futureAssignmentCount: 3});

    await chooseStatus('On hold');
    await pressByRole('radio', choice);

    expect(server.db.projects[0]).toMatchObject({
      status: 'on_hold',
      cancelFutureAssignments: expected,
    });
  });
});

describe('archive', () => {
  test('offers an office user no Delete', async () => {
    await openProject({}, {signInAs: 'office'});

    await pressButton('More actions');

    expect(screen.getByText('Edit project')).toBeOnTheScreen();
    expect(screen.queryByText('Delete project')).toBeNull();
  });

  test('lets an admin restore a project', async () => {
    const server = await openProject({archivedAt: ARCHIVED_AT});

    await pressButton('Restore');

    expect(server.db.projects[0].archivedAt).toBeUndefined();
  });

  test('lists archived work orders on request', async () => {
    await openProject(
      {summary: {archivedWorkOrderCount: 1}},
      {workOrders: [buildWorkOrder({archivedAt: ARCHIVED_AT})]},
    );

    await pressByRole('radio', 'Work orders');
    await pressButton('Show 1 archived');

    expect(screen.getByText('Fit wall units')).toBeOnTheScreen();
  });
});

describe('with many work orders', () => {
  const openWorkOrders = async () => {
    const server = await openProject(
      {workOrderCount: 40, doneWorkOrderCount: 39},
      {
        workOrders: [
          buildWorkOrder({id: 'done', title: 'Strip out', status: 'done'}),
          buildWorkOrder({title: 'Hang doors'}),
        ],
      },
    );
    await pressByRole('radio', 'Work orders');
    return server;
  };

  test('can leave out the finished ones', async () => {
    await openWorkOrders();

    await pressByRole('radio', 'Not done 1');

    expect(await screen.findByText('Hang doors')).toBeOnTheScreen();
    expect(screen.queryByText('Strip out')).toBeNull();
  });

  test('searches the project’s own', async () => {
    const server = await openWorkOrders();

    await enterText('Search work orders', 'doors');
    await advanceTime(500);

    expect(server.getRequests('GET /work-orders').at(-1).query).toMatchObject({
      projectId: 'project',
      search: 'doors',
    });
  });
});
