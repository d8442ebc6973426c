import { ACCOUNT_ROUTES } from './account-routes';
import { INCIDENT_ROUTES } from './incident-routes';
import { OFFICE_ROUTES } from './office-routes';

const DEFAULT_CALLERS = { citizen: 'reporter', dispatcher: 'dispatcher', responder: 'crew' };

/** The record whose id fills `:id`, by the first segment of the path. */
const DEFAULT_RECORDS = {
  alerts: 'alert',
  assignments: 'assignment',
  hotlines: 'hotline',
  incidents: 'incident',
  media: 'media',
  'road-closures': 'closure',
  stations: 'station',
  units: 'unit',
  users: 'applicant',
};

/**
 * Every route of the API. An entry has:
 * - `roles`: the roles that may call it, or 'public';
 * - `isPerRecord`: true when a citizen or a crew may call it for their own record only;
 * - `createSample(records)`: the `params`, `query`, `body` and `caller` of a valid request;
 * - `sampleStatus`: the status of that request, when it is not 200.
 */
export const ROUTE_TABLE = Object.entries({
  ...ACCOUNT_ROUTES,
  ...INCIDENT_ROUTES,
  ...OFFICE_ROUTES,
}).map(([name, entry]) => {
  const [method, url] = name.split(' ');
  return { name, method, url, sampleStatus: 200, ...entry };
});

export function createSampleRequest(route, records) {
  const record = records[DEFAULT_RECORDS[route.url.split('/')[1]]];
  const sample = route.createSample?.(records);
  return {
    caller: route.roles === 'public' ? undefined : records[DEFAULT_CALLERS[route.roles[0]]],
    ...sample,
    params: { ...(route.url.includes(':id') && { id: record.id }), ...sample?.params },
  };
}

function encodeUrlValue(value) {
  const text = typeof value === 'string' ? value : String(JSON.stringify(value));
  return encodeURIComponent(text.toWellFormed());
}

/** A Buffer `body` is sent unchanged. Resolves to `{ status, text }`. */
export async function sendRouteRequest(server, route, { caller, params, query, body, headers }) {
  const path = route.url.replace(/:(\w+)/g, (_match, name) => encodeUrlValue(params[name]));
  const queryPairs = Object.entries(query ?? {}).map(
    ([name, value]) => `${name}=${encodeUrlValue(value)}`,
  );
  const response = await fetch(`${server.url}${path}?${queryPairs.join('&')}`, {
    method: route.method,
    headers: {
      ...(caller && { authorization: `Bearer ${caller.token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
  });
  return { status: response.status, text: await response.text() };
}

/** Sends each route's valid request as `caller`, in order. Resolves to the responses with `name`. */
export async function sendSamplesAs(server, routes, records, caller) {
  const responses = [];
  for (const route of routes) {
    const request = { ...createSampleRequest(route, records), caller };
    responses.push({ name: route.name, ...(await sendRouteRequest(server, route, request)) });
  }
  return responses;
}
