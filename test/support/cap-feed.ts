import { once } from 'node:events';
import { createServer } from 'node:http';
import { HOUR_MS } from '@dispatch/common/domain/durations';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { importAlertFeedTask } from '@dispatch/server/features/alert-feed/feed-task';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { createSquareRing } from './alert-fixtures';

export function createInfoXml({
  headline = 'Flood Advisory',
  description = 'Rivers may overflow.',
  severity = 'Moderate',
  responseType = 'Monitor',
  expiresAt = new Date(Date.now() + HOUR_MS),
  ring = createSquareRing(DEMO_LOCATIONS.townCenter),
  shapeXml = `<polygon>${ring.map(([lng, lat]) => `${lat},${lng}`).join(' ')}</polygon>`,
} = {}) {
  return `<info>
    <event>Flood</event><responseType>${responseType}</responseType><severity>${severity}</severity>
    <expires>${expiresAt.toISOString()}</expires><senderName>Demo Weather Agency</senderName>
    <headline>${headline}</headline><description>${description}</description>
    <area><areaDesc>Demo area</areaDesc>${shapeXml}</area>
  </info>`;
}

export function createCapXml(
  identifier,
  {
    referencedId,
    msgType = referencedId ? 'Update' : 'Alert',
    status = 'Actual',
    infoXml,
    ...info
  } = {},
) {
  const sent = new Date().toISOString();
  return `<?xml version="1.0"?>
    <alert xmlns="urn:oasis:names:tc:emergency:cap:1.2">
      <identifier>${identifier}</identifier><sender>demo</sender><sent>${sent}</sent>
      <status>${status}</status><msgType>${msgType}</msgType><scope>Public</scope>
      <references>${referencedId ? `demo,${referencedId},${sent}` : ''}</references>
      ${infoXml ?? createInfoXml(info)}
    </alert>`;
}

/** `links` are ordered from the oldest to the newest. */
export function createAtomXml(links) {
  const entries = links.map(
    (link, index) => `<entry>
      <updated>${new Date(index * HOUR_MS).toISOString()}</updated>
      <link type="application/cap+xml" href="${link}"/>
    </entry>`,
  );
  return `<feed xmlns="http://www.w3.org/2005/Atom"><title>Demo</title>${entries.join('')}</feed>`;
}

/** A loopback server for the current test. A document is a text, or a function of the response. */
export async function startFeedServer() {
  const documents = new Map();
  const requestedPaths = [];
  const messagePaths = [];
  const server = createServer((request, response) => {
    requestedPaths.push(request.url);
    const document = documents.get(request.url);
    if (typeof document === 'function') document(response);
    else response.writeHead(document === undefined ? 404 : 200).end(document);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const origin = `http://127.0.0.1:${server.address().port}`;

  function addDocument(path, document) {
    messagePaths.push(path);
    documents.set(path, document).set('/feed', createAtomXml(messagePaths));
  }
  const addMessage = (identifier, options?) =>
    addDocument(`/${identifier}.cap`, createCapXml(identifier, options));
  return { origin, url: `${origin}/feed`, documents, requestedPaths, addDocument, addMessage };
}

/** Runs the import once against `feed`, and resolves to the causes that it logged. */
export async function runFeedImport({ context }, feed) {
  const loggedErrors = [];
  const logger = pino({}, { write: (line) => loggedErrors.push(JSON.parse(line).err.message) });
  await importAlertFeedTask.run({
    ...context,
    logger,
    settings: { ...context.settings, CAP_FEED_URL: feed.url },
  });
  return loggedErrors;
}
