import { describe, expect, test } from 'vitest';
import { CATALOGS } from './catalogs';

/** Replaces each text with its sorted placeholder names. */
function extractPlaceholders(node) {
  if (typeof node === 'string') return node.match(/\{\{\w+/g)?.sort() ?? [];
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, extractPlaceholders(child)]),
  );
}

describe.each(Object.entries(CATALOGS))('catalog %s', (_name, catalog) => {
  test.each(['fil', 'ceb'])('has the English keys and placeholders in %s', (language) => {
    expect(extractPlaceholders(catalog[language])).toEqual(extractPlaceholders(catalog.en));
  });
});
