const {randomUUID} = require('node:crypto');

function encodeBody(body) {
  if (body === undefined || body instanceof FormData) {
    return {body};
  }
  return {
    body: JSON.stringify(body),
    headers: {'Content-Type': 'application/json'},
  };
}

function toFormData(fields) {
  const formData = new FormData();
  for (const [name, values] of Object.entries(fields)) {
    [values].flat().forEach(value => formData.append(name, value));
  }
  return formData;
}

/**
 * A client of the real API. A JSON response resolves to its value, any other
 * to a Buffer. A non-2xx response rejects with `status` and `problem`.
 */
function createApiClient(apiUrl, token) {
  async function sendRequest(method, path, data) {
    const {body, headers} = encodeBody(data);
    const response = await fetch(apiUrl + path, {
      method,
      body,
      headers: {...headers, ...(token && {Authorization: `Bearer ${token}`})},
    });
    const {ok, status} = response;
    const result = response.headers.get('Content-Type')?.includes('json')
      ? await response.json()
      : Buffer.from(await response.arrayBuffer());
    if (!ok) {
      const details = Buffer.isBuffer(result) ? result : JSON.stringify(result);
      const message = `${method} ${path} returned ${status}: ${details}`;
      throw Object.assign(new Error(message), {status, problem: result});
    }
    return result;
  }

  return {
    get: (path, query) =>
      sendRequest(
        'GET',
        query ? `${path}?${new URLSearchParams(query)}` : path,
      ),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path, body) => sendRequest('DELETE', path, body),
    /** Posts `body` with a new `id`. */
    create: (path, body) =>
      sendRequest('POST', path, {id: randomUUID(), ...body}),
    /** Patches the record at `path`, whatever its current version is. */
    async update(path, fields) {
      const {version} = await sendRequest('GET', path);
      return sendRequest('PATCH', path, {version, ...fields});
    },
    /** Posts a multipart form. A field's value is a string, a File or an array. */
    upload: (path, fields) => sendRequest('POST', path, toFormData(fields)),
  };
}

module.exports = {createApiClient};
