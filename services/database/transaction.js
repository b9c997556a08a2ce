/**
 * Runs `task` in a transaction. SQLite rolls back by itself on a full disk, and
 * expo-sqlite's withTransactionSync then throws the error of its own ROLLBACK;
 * this function throws the original error.
 */
export function runTransaction(connection, task) {
  connection.execSync('BEGIN');
  try {
    const result = task();
    connection.execSync('COMMIT');
    return result;
  } catch (error) {
    try {
      connection.execSync('ROLLBACK');
    } catch {
      // No transaction is active any more.
    }
    throw error;
  }
}
