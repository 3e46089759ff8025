import { File, Paths } from 'expo-file-system';
import type { ZodType } from 'zod';

import { logError } from '~/shared/lib/logError';

/** Returns `null` when the file is missing, unreadable or not of `schema`. */
export function readJsonFile<Content>(fileName: string, schema: ZodType<Content>): Content | null {
  const file = new File(Paths.document, fileName);
  if (!file.exists) return null;
  try {
    return schema.parse(JSON.parse(file.textSync()));
  } catch (error) {
    logError(`Cannot read fileName=${fileName}`, error);
    return null;
  }
}

/** Replaces the file only once the new one is complete, so a failed write keeps the previous content. */
export function writeJsonFile(fileName: string, content: object): void {
  const temporaryFile = new File(Paths.document, `${fileName}.tmp`);
  temporaryFile.create({ overwrite: true });
  temporaryFile.write(JSON.stringify(content));
  temporaryFile.moveSync(new File(Paths.document, fileName), { overwrite: true });
}
