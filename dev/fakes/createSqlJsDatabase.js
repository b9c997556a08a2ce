// Captured on import, so that Jest's fake timers do not stall a query.
const scheduleTask = globalThis.setImmediate ?? globalThis.setTimeout;

/** The part of expo-sqlite's SQLiteDatabase that the app uses, on sql.js. */
export function createSqlJsDatabase(SQL, bytes) {
  const database = new SQL.Database(bytes);

  function getAllSync(sql, parameters = []) {
    const statement = database.prepare(sql, parameters);
    try {
      // getAsObject would decode the column names again for each row.
      const columnNames = statement.getColumnNames();
      const rows = [];
      while (statement.step()) {
        const row = {};
        statement.get().forEach((value, index) => {
          row[columnNames[index]] = value;
        });
        rows.push(row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  /** Settles in a later task, as a call to the native module does. */
  async function getAllAsync(sql, parameters) {
    await new Promise(resolve => scheduleTask(resolve));
    return getAllSync(sql, parameters);
  }

  function runSync(sql, parameters = []) {
    database.run(sql, parameters);
    const [result] = getAllSync(
      'SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId',
    );
    return result;
  }

  function execSync(sql) {
    database.exec(sql);
  }

  function withTransactionSync(task) {
    try {
      execSync('BEGIN');
      task();
      execSync('COMMIT');
    } catch (error) {
      execSync('ROLLBACK');
      throw error;
    }
  }

  return {
    getAllSync,
    getAllAsync,
    runSync,
    execSync,
    withTransactionSync,
    serializeSync: () => database.export(),
    closeSync: () => database.close(),
  };
}
