import { openSqlJs } from '../../dev/standins/sqlJs';

/** A `DatabaseFile` on sql.js, whose bytes outlive its connections. */
export function createDatabaseFile(initialBytes) {
  let bytes = initialBytes;
  let connection;

  function tryExecute(sql) {
    try {
      connection.database.exec(sql);
      return true;
    } catch {
      return false;
    }
  }

  /** Closes the connection as a killed process does: an open transaction is rolled back. */
  function close() {
    if (!connection) return;
    tryExecute('ROLLBACK');
    // SQLite can neither export nor write to a file whose schema it cannot read.
    if (tryExecute('SELECT 1 FROM sqlite_master')) bytes = connection.database.export();
    connection.database.close();
    connection = undefined;
  }

  return {
    async open() {
      // sql.js writes into the buffer that it is given.
      connection ??= await openSqlJs(bytes && new Uint8Array(bytes));
      return connection;
    },
    async erase() {
      close();
      bytes = undefined;
    },
    close,
    /** The file's content at the last `close`. */
    getBytes: () => Buffer.from(bytes),
    /** Runs SQL on the open connection, and returns the rows as objects. */
    query(sql) {
      const [{ columns, values } = { columns: [], values: [] }] = connection.database.exec(sql);
      return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
    },
  };
}
