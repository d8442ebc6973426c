/** Each method resolves to `{ status, body, headers }` and never throws on an error status. */
export function createHttpClient(baseUrl, token?) {
  async function sendRequest(method, path, body?) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }
  return {
    sendRequest,
    get: (path) => sendRequest('GET', path),
    post: (path, body?) => sendRequest('POST', path, body),
    put: (path, body?) => sendRequest('PUT', path, body),
    patch: (path, body?) => sendRequest('PATCH', path, body),
    delete: (path, body?) => sendRequest('DELETE', path, body),
  };
}

/** For a test's arrange step: resolves to the body, and throws on an error status. */
export async function readSuccessBody(pendingResponse) {
  const { status, body } = await pendingResponse;
  if (status !== 200) throw new Error(`Expected 200, received ${status}: ${JSON.stringify(body)}`);
  return body;
}
