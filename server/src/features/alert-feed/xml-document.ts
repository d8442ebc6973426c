import { SECOND_MS } from '@dispatch/common/domain/durations';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import type Joi from 'joi';

export const MAX_DOCUMENT_SIZE_BYTES = 512 * 1024;
const MAX_NESTING_DEPTH = 20;
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  ignoreAttributes: (name) => name !== 'href' && name !== 'type',
  attributeNamePrefix: '',
  maxNestedTags: MAX_NESTING_DEPTH,
  // Numeric character references, such as &#xB0;, are decoded only with this option.
  htmlEntities: true,
});

/** Follows no redirect, so that only the origin of `url` is contacted. */
export async function fetchDocument(url: string, timeoutMs = REQUEST_TIMEOUT_MS): Promise<string> {
  const response = await fetch(url, { redirect: 'manual', signal: AbortSignal.timeout(timeoutMs) });
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new Error(`Expected status 200, received ${response.status}`);
  }
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  for await (const chunk of response.body) {
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_DOCUMENT_SIZE_BYTES) {
      throw new Error(`The document exceeds MAX_DOCUMENT_SIZE_BYTES ${MAX_DOCUMENT_SIZE_BYTES}`);
    }
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

/** Elements that `schema` does not name are ignored. */
export function parseXmlDocument<Document>(
  xml: string,
  schema: Joi.ObjectSchema<Document>,
): Document {
  // Entities can be declared only inside a DOCTYPE, which neither Atom nor CAP uses.
  if (/<!DOCTYPE/i.test(xml)) throw new Error('The document must not have a DOCTYPE');
  const validity = XMLValidator.validate(xml);
  if (validity !== true) {
    throw new Error(`Malformed XML in line ${validity.err.line}: ${validity.err.code}`);
  }
  const { value, error } = schema.validate(parser.parse(xml), { allowUnknown: true });
  if (error) throw new Error(`Unexpected XML content: ${error.message}`);
  return value;
}
