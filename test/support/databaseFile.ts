import { openSqlJs } from '../../dev/standins/sqlJs';

/** A `DatabaseFile` on sql.js, whose bytes outlive its connections. */
export function createDatabaseFile(initialBytes) {
  let bytes = initialBytes;
  let connection;

  /** Closes the connection as a killed process does: an open transaction is rolled back. */
  function close() {
    if (!connection) return;
    bytes = connection.database.export();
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
