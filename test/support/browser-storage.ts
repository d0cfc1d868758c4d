import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** expo-sqlite's browser file system starts each file with a header that holds its path. */
export const HEADER_BYTE_COUNT = 4096;

/** Returns where on disk a closed Chromium profile keeps the SQLite file `name`. */
export function findStoredFile(profileDirectory: string, name: string): string {
  return readdirSync(join(profileDirectory, 'Default', 'File System'), {
    recursive: true,
    withFileTypes: true,
  })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .find((path) => readFileSync(path).subarray(0, HEADER_BYTE_COUNT).includes(`/${name}\0`));
}
