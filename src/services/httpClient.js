import axios from 'axios';
import {
  createLocalError,
  createResponseError,
  isConnectionError,
} from './apiError';

const REQUEST_TIMEOUT_MS = 15000;
// Android's timeout covers the whole call, including the body's transfer.
const UPLOAD_TIMEOUT_MS = 10 * 60 * 1000;

/**
 * @typedef {object} ApiRequest
 * @property {string} url
 * @property {string} [method] Defaults to GET.
 * @property {object} [params]
 * @property {object} [data] The JSON body or, with `file`, the other form fields.
 * @property {{path: string, name: string, type: string}} [file] Sent as the multipart field `file`.
 * @property {(fraction: number) => void} [onProgress] Upload progress, 0 to 1.
 */

const convertAxiosError = error => {
  if (error.response) {
    return createResponseError(error.response.status, error.response.data);
  }
  if (axios.isCancel(error)) {
    return createLocalError('cancelled');
  }
  return createLocalError(error.code === 'ETIMEDOUT' ? 'timeout' : 'offline');
};

const buildUploadOptions = async (fileStore, {file, data, onProgress}) => {
  // React Native reports an unreadable file as a network error, which would
  // be retried forever.
  if (!(await fileStore.hasFile(file.path))) {
    throw createLocalError('file_missing');
  }
  const form = new FormData();
  Object.entries(data ?? {})
    .filter(([, value]) => value !== undefined && value !== null)
    .forEach(([name, value]) => form.append(name, String(value)));
  form.append('file', await fileStore.createUploadPart(file));
  return {
    data: form,
    headers: {'Content-Type': 'multipart/form-data'},
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: event => onProgress?.(event.progress ?? 0),
  };
};

const buildAuthHeaders = token =>
  token ? {Authorization: `Bearer ${token}`} : {};

/** Creates the API client. Its promises reject with an ApiError. */
export const createHttpClient = ({
  apiUrl,
  fileStore,
  onTokenRenewed,
  onUnauthenticated,
  onReachabilityChange,
}) => {
  const instance = axios.create({
    baseURL: apiUrl,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: {clarifyTimeoutError: true},
    paramsSerializer: {indexes: null},
  });
  let session = {token: null, controller: new AbortController()};

  const reportError = (error, requestSession) => {
    if (requestSession === session) {
      onReachabilityChange(!isConnectionError(error));
      if (error.status === 401 && session.token) {
        onUnauthenticated();
      }
    }
    return error;
  };

  /** @param {ApiRequest} apiRequest */
  const request = async apiRequest => {
    const requestSession = session;
    const {method, url, params, data, file} = apiRequest;
    const options = file
      ? await buildUploadOptions(fileStore, apiRequest)
      : {data};
    let response;
    try {
      response = await instance.request({
        ...options,
        method,
        url,
        params,
        headers: {
          ...options.headers,
          ...buildAuthHeaders(requestSession.token),
        },
        signal: requestSession.controller.signal,
      });
    } catch (error) {
      throw reportError(convertAxiosError(error), requestSession);
    }
    onReachabilityChange(true);
    const renewedToken = response.headers['x-renewed-token'];
    if (renewedToken && requestSession === session) {
      session.token = renewedToken;
      onTokenRenewed(renewedToken);
    }
    return response.data;
  };

  /** Saves the response of an authorized GET at `path` in the file store. */
  const download = async ({url, params, path}) => {
    const requestSession = session;
    try {
      await fileStore.download({
        url: instance.getUri({url, params}),
        headers: buildAuthHeaders(requestSession.token),
        path,
      });
    } catch (error) {
      // A failure with no status may be the disk's, so it is no sign that the
      // API is unreachable.
      throw error.status
        ? reportError(createResponseError(error.status), requestSession)
        : createLocalError('offline');
    }
    // A download cannot be aborted, and must not outlive its account.
    if (requestSession !== session) {
      await fileStore.remove(path);
      throw createLocalError('cancelled');
    }
  };

  return {
    request,
    download,
    getToken: () => session.token,

    /** Aborts the previous token's requests, so that none reaches the store. */
    setToken: token => {
      session.controller.abort();
      session = {token, controller: new AbortController()};
    },

    /** Ends the token's session on the server. `setToken` does not abort it. */
    revokeToken: token =>
      instance.post('/auth/sign-out', undefined, {
        headers: buildAuthHeaders(token),
      }),
  };
};
