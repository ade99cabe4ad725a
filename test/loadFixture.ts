import { readFileSync } from 'node:fs';
import type { SqlConnection } from '@data/db/SqlConnection';

/** Runs `test/fixtures/<name>.sql`, which has one statement on each line. */
export function loadFixture(connection: SqlConnection, name: string): void {
  readFileSync(`test/fixtures/${name}.sql`, 'utf8')
    .split(/\r?\n/)
    .filter(line => line.endsWith(';'))
    .forEach(sql => connection.executeSql(sql));
}
