import {createHash} from 'crypto';
import {createProblem} from '../jest/fakeRoutes';

const buildEmployee = (id, name, role, phone) => ({
  id,
  companyId: 'company',
  name,
  email: `${id}@example.com`,
  phone,
  role,
  active: true,
  hourlyRate: '30.00',
  version: 1,
});

export const createData = () => ({
  company: {
    id: 'company',
    name: 'Northlight Installations',
    address: '12 Foundry Road, Portland',
    phone: '503-555-0100',
    email: 'office@example.com',
    timeZone: 'America/Los_Angeles',
    currency: 'USD',
    defaultTaxRate: '0.1',
    quoteTerms: '',
    periodAnchor: '2024-01-01',
    payPeriodDays: 14,
    overtimeDailyHours: 8,
    overtimeWeeklyHours: 40,
    isEmailConfigured: true,
    version: 1,
  },
  employees: [
    buildEmployee('admin', 'Alice Moreno', 'admin', '503-555-0101'),
    buildEmployee('office', 'Owen Park', 'office', '503-555-0102'),
    buildEmployee('field', 'Felix Grant', 'field', '503-555-0103'),
    buildEmployee('field2', 'Farah Idris', 'field', '503-555-0104'),
  ],
  // `{employeeId, codeChallenge}` by login code, and `{employeeId}` by token.
  loginCodes: {},
  sessions: {},
});

export const routes = {
  'GET /health': () => ({}),

  'POST /auth/token': ({db, body: {code, codeVerifier}}) => {
    const login = db.loginCodes[code];
    const challenge = createHash('sha256')
      .update(codeVerifier)
      .digest('base64url');
    delete db.loginCodes[code];
    if (login?.codeChallenge !== challenge) {
      throw createProblem(400, 'invalid_input');
    }
    const token = `token-${code}`;
    db.sessions[token] = {employeeId: login.employeeId};
    return {token};
  },

  'POST /auth/sign-out': ({db, token}) => {
    delete db.sessions[token];
  },

  'GET /me': ({me}) => {
    if (!me) {
      throw createProblem(404, 'account_not_linked', {
        authSubject: 'unlinked-subject',
        email: 'unlinked@example.com',
      });
    }
    return me;
  },

  'PUT /me/push-token': ({me, body}) => {
    me.pushToken = body.pushToken;
  },

  'GET /company': ({db}) => db.company,
};
