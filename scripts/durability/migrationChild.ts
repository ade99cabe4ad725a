import { writeSync } from 'node:fs';
import { prepareDatabase } from '@data/db/prepareDatabase';
import { createNodeSqlConnection } from '@test/createNodeSqlConnection';
import { getRunFiles } from './runFiles';

// Ends a child whose parent exited without sending SIGKILL.
const EXIT_TIMEOUT_MS = 50_000;

const [runDirectory] = process.argv.slice(2);
if (runDirectory === undefined) {
  throw new Error('The first argument must be the run directory');
}
const connection = createNodeSqlConnection(
  getRunFiles(runDirectory).databasePath,
);

prepareDatabase({
  executeSql(sql, parameters) {
    if (sql.startsWith('BEGIN')) {
      writeSync(process.stdout.fd, 'ready\n');
    }
    return connection.executeSql(sql, parameters);
  },
});
setTimeout(connection.close, EXIT_TIMEOUT_MS);
