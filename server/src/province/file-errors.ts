import { readFile } from 'node:fs/promises';

/** Runs `operation`, and starts the message of any error with `path`. */
export async function attributeErrorsTo<Result>(
  path: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  return operation().catch((error: NodeJS.ErrnoException) => {
    const problem = error.code === 'ENOENT' ? 'the file does not exist' : error.message;
    throw new Error(`${path}: ${problem}`, { cause: error });
  });
}

export async function readJsonFile(path: string): Promise<unknown> {
  const bytes = await readFile(path);
  try {
    // TextDecoder also removes a byte-order mark.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new Error(`the file is not complete JSON in UTF-8 (${String(error)})`, { cause: error });
  }
}
