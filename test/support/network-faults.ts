/** Each fault is an `interceptRequest` of a test phone. */
export async function dropRequest() {
  throw new TypeError('Network request failed');
}

export async function dropResponse({ forwardRequest }) {
  await (await forwardRequest()).text();
  return dropRequest();
}

export function stallRequest() {
  return new Promise(() => undefined);
}

export async function answerAsCaptivePortal() {
  return new Response('<html>Buy a data pack</html>', { headers: { 'content-type': 'text/html' } });
}

export async function answerWithStatus500() {
  return Response.json({ code: 'internal_error', message: 'Simulated failure' }, { status: 500 });
}

/** Applies `fault` to the phone's writes whose path matches. Returns the list of those requests. */
export function injectFault(phone, pathPattern, fault) {
  const requests = [];
  phone.interceptRequest = (request) => {
    if (request.method === 'GET' || !pathPattern.test(request.path))
      return request.forwardRequest();
    requests.push(request);
    return fault(request);
  };
  return requests;
}

export function removeFault(phone) {
  phone.interceptRequest = undefined;
}
