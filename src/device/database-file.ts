import { File, Paths } from 'expo-file-system';

import { createDatabaseName, DEFAULT_DATABASE_NAME } from './database-name';
import type { Connection } from './device';
import { openExpoConnection } from './expo-connection';

/** The file that names the current database. It exists only after `switchToNewDatabase`. */
function getNameFile(): File {
  return new File(Paths.document, 'database-name.txt');
}

export async function openConnection(): Promise<Connection | 'locked'> {
  const nameFile = getNameFile();
  const storedName = nameFile.exists ? await nameFile.text() : '';
  return openExpoConnection(storedName || DEFAULT_DATABASE_NAME);
}

export function switchToNewDatabase(): Promise<void> {
  getNameFile().write(createDatabaseName());
  return Promise.resolve();
}
