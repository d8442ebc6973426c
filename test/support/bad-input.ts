import fc from 'fast-check';

/** FUZZ_RUN_COUNT and FUZZ_SEED start a longer or a different search. */
export const FUZZ_OPTIONS = {
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 25),
  seed: Number(process.env.FUZZ_SEED ?? 1),
  endOnFailure: true,
};

const BAD_NUMBERS = [
  0,
  -1,
  0.5,
  90,
  -90,
  180,
  -180,
  2 ** 31,
  2 ** 53 - 1,
  1e39,
  1e308,
  1e-50,
  5e-324,
];
const BAD_STRINGS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  'a\udc00b',
  '🚑',
  "'",
  '\\',
  '%_',
  '&|!:*(',
  '../..',
  '__proto__',
  'NaN',
  '9'.repeat(15),
  '9'.repeat(30),
  'ﷺ'.repeat(99),
  'x'.repeat(5000),
];
const BAD_TIMES = [
  '0000-01-01',
  '1900-01-01',
  '2027-02-30',
  '2027-01',
  '2027-W01',
  '2027-001',
  '2027-01-01T24:00Z',
  '2027-01-01T00:00+23:59',
  '2999-12-31T23:59:59Z',
  '+275760-09-13T00:00:00Z',
];
const BAD_IDS = ['00000000-0000-4000-8000-000000000000', '{00000000-0000-4000-8000-000000000000}'];
const OTHER_TYPES = [null, undefined, true, [], [null], [[]], {}, { length: 1 }];

const boundaryValues = fc.constantFrom(...BAD_NUMBERS);
const boundaryStrings = fc.constantFrom(...BAD_STRINGS, ...BAD_TIMES, ...BAD_IDS);

/** Mostly of the type of `validValue`, because such a value passes the most checks. */
function createBadValues(validValue) {
  const sameType = typeof validValue === 'number' ? boundaryValues : boundaryStrings;
  return fc.oneof(
    { arbitrary: sameType, weight: 6 },
    boundaryValues,
    boundaryStrings,
    fc.constantFrom(...OTHER_TYPES),
    fc.jsonValue({ stringUnit: 'binary' }),
  );
}

function hasFields(value) {
  return value instanceof Object && !Buffer.isBuffer(value) && Object.keys(value).length > 0;
}

/** Generates copies of `value` in which one field, at any depth, is replaced. */
export function createOneBadField(value) {
  return fc.constantFrom(...Object.keys(value)).chain((key) => {
    const field = value[key];
    const replacements = hasFields(field)
      ? fc.oneof({ arbitrary: createOneBadField(field), weight: 4 }, createBadValues(field))
      : createBadValues(field);
    return replacements.map((replacement) =>
      Object.assign(structuredClone(value), { [key]: replacement }),
    );
  });
}

/** One arbitrary for each part of `request` that has fields. Each generates that part alone. */
export function listNearValidParts(request) {
  return ['params', 'query', 'body']
    .filter((part) => hasFields(request[part]))
    .map((part) => fc.record({ [part]: createOneBadField(request[part]) }));
}

const nestedJson = fc
  .tuple(fc.constantFrom(['[', ']'], ['{"a":', '}']), fc.constantFrom(100, 5000, 40_000))
  .map(([[opening, closing], depth]) => `${opening.repeat(depth)}1${closing.repeat(depth)}`);

/** Generates malformed, oversized and deeply nested variants of `validBody`, as bytes. */
export function createBadBodies(validBody) {
  const fields = hasFields(validBody) ? validBody : { field: 1 };
  const validBytes = Buffer.isBuffer(validBody) ? validBody : Buffer.from(JSON.stringify(fields));
  const oversizedJson = fc.constantFrom(200_000, 300_000).map((size) => `"${'x'.repeat(size)}"`);
  const badFieldJson = fc
    .tuple(fc.constantFrom(...Object.keys(fields)), fc.oneof(nestedJson, oversizedJson))
    // Of two equal keys, the last one counts.
    .map(([key, json]) => `${JSON.stringify(fields).slice(0, -1)},"${key}":${json}}`);
  return fc
    .oneof(
      fc.uint8Array(),
      fc.json(),
      fc.nat(validBytes.length - 1).map((length) => validBytes.subarray(0, length)),
      fc.constantFrom('null', '{"__proto__":{"role":"dispatcher"}}', '{"lat":1e999}'),
      nestedJson,
      { arbitrary: badFieldJson, weight: 3 },
    )
    .map((content) => Buffer.from(content));
}

export const badHeaders = fc.dictionary(
  fc.constantFrom(
    'accept-encoding',
    'authorization',
    'content-encoding',
    'content-type',
    'range',
    'x-forwarded-for',
  ),
  fc.oneof(fc.string(), fc.constantFrom('gzip', 'text/plain', 'bytes=9-1', 'x'.repeat(8000))),
  { minKeys: 1, maxKeys: 2 },
);
