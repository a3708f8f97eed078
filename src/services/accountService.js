import {api} from './api';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<{me: Schemas['Employee'], company: Schemas['Company']}>} */
export const fetchAccount = async http => {
  // In sequence: only `/me` answers 404 for an account with no employee.
  const me = await http.request({url: '/me'});
  const company = await http.request({url: '/company'});
  return {me, company};
};

export const accountApi = api.injectEndpoints({
  endpoints: builder => ({
    getAccount: builder.query({
      queryFn: (_arg, {extra}) =>
        fetchAccount(extra.http).then(
          data => ({data}),
          error => ({error}),
        ),
      providesTags: ['company', 'employees'],
    }),
  }),
});

export const checkHealth = http => http.request({url: '/health'});

export const buildLoginUrl = (apiUrl, params) => {
  const query = Object.entries(params)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return `${apiUrl}/auth/login?${query}`;
};

export const exchangeCode = async (http, data) => {
  const {token} = await http.request({
    method: 'POST',
    url: '/auth/token',
    data,
  });
  return token;
};
