import { readFile } from 'node:fs/promises';
import { ATLAS_FILE } from '../../scripts/atlas/paths';
import type { SqlConnection } from '../../src/services/contracts';
import { openSqlJs } from './sqlJs';

let opening: Promise<SqlConnection> | undefined;

/** The atlas that `npm run atlas` wrote, for Node. */
export function openAtlasFile(): Promise<SqlConnection> {
  return (opening ??= readFile(ATLAS_FILE).then(openSqlJs));
}
