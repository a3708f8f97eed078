import axios, {AxiosError} from 'axios';
import fs from 'fs';
import path from 'path';
import {createProblem, ProblemError} from './jest/fakeRoutes';

const RESOURCE_DIRECTORY = path.join(__dirname, 'fakeServer');
const PUBLIC_ROUTES = ['GET /health', 'POST /auth/token'];

// Each file exports `createData()`, its part of `db`, and `routes`.
const resources = fs
  .readdirSync(RESOURCE_DIRECTORY)
  .map(fileName => require(path.join(RESOURCE_DIRECTORY, fileName)));

const cloneJson = value => value && JSON.parse(JSON.stringify(value));

/** Returns the path parameters if `route` (`GET /jobs/:id`) matches, or null. */
const matchRoute = (route, request) => {
  const pattern = route.replace(/:(\w+)/g, '(?<$1>[^/]+)');
  const match = new RegExp(`^${pattern}$`).exec(request.route);
  return match && {...match.groups};
};

const parseRequest = ({method, url, headers, data, onUploadProgress}) => {
  const {pathname, searchParams} = new URL(url);
  return {
    route: `${method.toUpperCase()} ${pathname}`,
    query: Object.fromEntries(searchParams),
    body:
      data instanceof FormData
        ? Object.fromEntries(data)
        : data && JSON.parse(data),
    token: headers.Authorization?.replace('Bearer ', ''),
    onUploadProgress,
  };
};

/**
 * Creates the in-memory API for Jest. It stores and returns records; the
 * business rules are tested on the real server.
 */
export const createFakeServer = () => {
  const db = Object.assign({}, ...resources.map(file => file.createData?.()));
  const routes = resources.flatMap(file => Object.entries(file.routes));
  const requests = [];
  const interceptors = [];

  const runRoute = request => {
    const session = db.sessions[request.token];
    if (!session && !PUBLIC_ROUTES.includes(request.route)) {
      throw createProblem(401, 'unauthenticated');
    }
    // A literal path, such as /contacts/export, wins over /contacts/:id.
    const [route, handler] =
      routes.find(([candidate]) => candidate === request.route) ??
      routes.find(([candidate]) => matchRoute(candidate, request)) ??
      [];
    if (!handler) {
      throw createProblem(404, 'not_found', {detail: request.route});
    }
    const me = db.employees.find(({id}) => id === session?.employeeId);
    const params = matchRoute(route, request);
    return cloneJson(handler({...request, db, me, params}));
  };

  const handleRequest = async request => {
    if (server.isOffline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    requests.push(request);
    const index = interceptors.findIndex(({route}) =>
      matchRoute(route, request),
    );
    const [interceptor] = index < 0 ? [] : interceptors.splice(index, 1);
    const respond = () => runRoute(request);
    return interceptor ? interceptor.intercept(respond) : respond();
  };

  const interceptNext = (route, intercept) =>
    interceptors.push({route, intercept});

  const server = {
    db,
    isOffline: false,
    responseHeaders: {},

    /** The axios adapter. */
    adapter: async config => {
      const request = parseRequest({...config, url: axios.getUri(config)});
      try {
        const data = await handleRequest(request);
        // axios gives an empty body as an empty string.
        return {
          status: 200,
          headers: server.responseHeaders,
          data: data ?? '',
          config,
        };
      } catch (error) {
        if (error instanceof ProblemError) {
          const response = {status: error.status, data: error.problem};
          throw new AxiosError(error.message, '', config, null, response);
        }
        if (!axios.isAxiosError(error)) {
          // The app would report this bug in a route as being offline.
          console.error(error);
        }
        throw error;
      }
    },

    downloadFile: ({url, headers}) =>
      handleRequest(parseRequest({method: 'GET', url, headers})),

    /** Returns the `{route, query, body, token}` of each request received on `route`. */
    getRequests: route =>
      requests.filter(request => matchRoute(route, request)),

    /** Adds or replaces a route for one test. */
    setRoute: (route, handler) => routes.unshift([route, handler]),

    /** Answers the next request on `route` with a problem, such as `{status: 500}`. */
    failNext: (route, {status, code = 'internal', ...fields}) =>
      interceptNext(route, () => {
        throw createProblem(status, code, fields);
      }),

    /** Lets the next request on `route` reach its timeout, unprocessed. */
    timeOutNext: route =>
      interceptNext(route, () => {
        throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT);
      }),

    /** Processes the next request on `route`, and loses its response. */
    dropNextResponse: route =>
      interceptNext(route, respond => {
        respond();
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      }),

    /** Processes the next request on `route`; the returned function delivers its response. */
    holdNextResponse: route => {
      let release;
      const released = new Promise(resolve => {
        release = resolve;
      });
      interceptNext(route, async respond => {
        const data = respond();
        await released;
        return data;
      });
      return release;
    },
  };
  return server;
};
