import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Joi from 'joi';
import { attributeErrorsTo, readJsonFile } from './file-errors';
import type { ProvinceData } from './province-data';

const PROVINCE_FILE_NAME = 'province.json';
export const PROVINCE_FORMAT_VERSION = 1;
const FORMAT_NAME = 'dispatch-province';
/** The first bytes of every version, which identify even a truncated file. */
const FILE_SIGNATURE = `{"format":"${FORMAT_NAME}"`;

interface ProvinceFile {
  format: string;
  formatVersion: number;
  data: ProvinceData;
}

const provinceFileSchema = Joi.object<ProvinceFile>({
  format: Joi.valid(FORMAT_NAME).error(new Error('the file was not written by import-province')),
  formatVersion: Joi.valid(PROVINCE_FORMAT_VERSION).messages({
    'any.only': `formatVersion is {{#value}}, but this release reads version ${PROVINCE_FORMAT_VERSION}`,
  }),
  data: Joi.object(),
}).prefs({ presence: 'required' });

export function readProvinceFile(directory: string): Promise<ProvinceData> {
  const path = join(directory, PROVINCE_FILE_NAME);
  return attributeErrorsTo(path, async () => {
    const { error, value } = provinceFileSchema.validate(await readJsonFile(path));
    if (error) throw error;
    return value.data;
  });
}

/**
 * The data is one file, so a rename replaces it atomically. No other file in `directory` is
 * changed.
 */
export function writeProvinceFile(directory: string, data: ProvinceData): Promise<void> {
  const path = join(directory, PROVINCE_FILE_NAME);
  const temporaryPath = `${path}.${randomUUID()}.tmp`;
  const file: ProvinceFile = { format: FORMAT_NAME, formatVersion: PROVINCE_FORMAT_VERSION, data };
  return attributeErrorsTo(path, async () => {
    if (existsSync(path) && !(await readFile(path, 'utf8')).startsWith(FILE_SIGNATURE)) {
      throw new Error('the file was not written by import-province, so it is not replaced');
    }
    await mkdir(directory, { recursive: true });
    try {
      await writeFile(temporaryPath, JSON.stringify(file), { flush: true });
      await rename(temporaryPath, path);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  });
}
