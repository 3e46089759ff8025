import { drizzle } from 'drizzle-orm/sql-js';
import { debounce } from 'es-toolkit';
import { Asset } from 'expo-asset';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmModule from 'sql.js/dist/sql-wasm-browser.wasm';

import type { AppDatabase } from '~/shared/database';

const STORAGE_KEY = 'database';
const PERSIST_DELAY_MS = 20;

/** Opens SQLite in memory and copies it to IndexedDB after each write. */
export async function openBrowserDatabase(): Promise<AppDatabase> {
  const wasmAsset = Asset.fromModule(wasmModule);
  const { Database } = await initSqlJs({ locateFile: () => wasmAsset.uri });
  const connection = new Database(await get<Uint8Array>(STORAGE_KEY));

  const persistDatabase = debounce(() => {
    void set(STORAGE_KEY, connection.export());
    // export() reopens the connection, which resets its pragmas.
    connection.run('PRAGMA foreign_keys = ON');
  }, PERSIST_DELAY_MS);

  function persistAfterWrite(statement: string): void {
    if (!statement.startsWith('select')) persistDatabase();
  }

  return drizzle(connection, { logger: { logQuery: persistAfterWrite } });
}
