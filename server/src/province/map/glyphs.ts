import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { ASSETS_URL } from '../../assets';

const GLYPH_DIRECTORY_URL = new URL('glyphs/', ASSETS_URL);
const GLYPH_FILE_SUFFIX = '.pbf.gz';

/** Returns the gzip-compressed glyph files by code point range, such as "0-255". */
export function readGlyphRanges(): Map<string, Buffer> {
  return new Map(
    readdirSync(GLYPH_DIRECTORY_URL)
      .filter((fileName) => fileName.endsWith(GLYPH_FILE_SUFFIX))
      .map((fileName) => [
        basename(fileName, GLYPH_FILE_SUFFIX),
        readFileSync(new URL(fileName, GLYPH_DIRECTORY_URL)),
      ]),
  );
}
