export const DEFAULT_DATABASE_NAME = 'scorekeeper.db';

export function createDatabaseName(): string {
  return `scorekeeper-${Date.now()}.db`;
}
