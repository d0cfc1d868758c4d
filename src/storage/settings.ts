import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

import { insertRows, selectRow, type Sql } from './sql';

export async function loadSettings(sql: Sql): Promise<Settings> {
  const { json } = await selectRow<{ json: string }>(
    sql,
    'SELECT json_group_object(key, json(value)) AS json FROM settings',
  );
  return { ...DEFAULT_SETTINGS, ...(JSON.parse(json) as Partial<Settings>) };
}

export function updateSettings(sql: Sql, changes: Partial<Settings>): Promise<void> {
  const rows = Object.entries(changes).map(([key, value]) => ({
    key,
    value: JSON.stringify(value),
  }));
  return insertRows(sql, 'settings', rows, 'REPLACE');
}
