// The native half of expo-sqlite, on SQLite in memory. Import it before the app's modules.
import { Database } from 'node-sqlite3-wasm';
import { Platform } from 'react-native';

/** Prepared and not yet finalized. */
export const liveStatements = new Set();

class NativeDatabase {
  async initAsync() {
    this.sqlite = new Database();
  }
  async execAsync(script) {
    this.sqlite.exec(script);
  }
  async prepareAsync(statement, sql) {
    statement.sql = sql;
    liveStatements.add(statement);
  }
}

/** iOS binds every number as a real. Android, like this SQLite, binds a whole one as an integer. */
function asBound(sql, values) {
  if (Platform.OS !== 'ios') return sql;
  const left = [...values];
  return sql.replaceAll('?', () => (typeof left.shift() === 'number' ? '(? + 0.0)' : '?'));
}

class NativeStatement {
  async runAsync({ sqlite }, parameters) {
    this.failed = true;
    const values = Object.values(parameters);
    const [firstRowValues = [], ...rest] = sqlite
      .all(asBound(this.sql, values), values)
      .map(Object.values);
    Object.assign(this, { failed: false, rest });
    return { firstRowValues };
  }
  async getColumnNamesAsync() {
    return [];
  }
  async getAllAsync() {
    return this.rest;
  }
  async finalizeAsync() {
    liveStatements.delete(this);
    if (this.failed) throw new Error('The last step failed.');
  }
}

globalThis.expo.modules.ExpoSQLite = {
  defaultDatabaseDirectory: '/documents/SQLite',
  ensureDatabasePathExistsAsync: async () => undefined,
  NativeDatabase,
  NativeStatement,
};

// Its inspector would look for a Metro server.
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({
    addMessageListener: jest.fn(),
    sendMessage: jest.fn(),
  }),
}));
