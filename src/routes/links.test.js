import {renderApp} from '../../dev/jest/renderApp';
import {createTestPhone} from '../../dev/jest/testPhone';

test.each([
  ['employees', 'GET /employees/:id'],
  ['reports/employees', 'GET /reports/employees/:id'],
])(
  'keeps the id of a link to %s inside its path segment',
  async (path, route) => {
    const phone = createTestPhone();

    await renderApp(phone, {signInAs: 'admin', link: `${path}/..%2Fme`});

    expect(phone.server.getRequests(route)).not.toEqual([]);
  },
);
