import type { SqlConnection } from '../contracts';

/** The device's own copy of the bundled atlas. */
export interface AtlasCopy {
  /** Creates an empty file if there is none. */
  open(): Promise<SqlConnection & { close(): Promise<void> }>;
  /** Puts the bundled atlas in place of the closed file. */
  replace(): Promise<void>;
}

/** Null for a file that cannot be read, as after half an import. */
async function editionOf(atlas: SqlConnection): Promise<number | null> {
  try {
    const [row] = await atlas.rows('PRAGMA user_version', []);
    return Number(row?.[0]);
  } catch {
    return null;
  }
}

async function openEdition(edition: number, copy: AtlasCopy): Promise<SqlConnection> {
  const existing = await copy.open();
  if ((await editionOf(existing)) === edition) return existing;
  await existing.close();
  await copy.replace();

  const imported = await copy.open();
  try {
    // The bundled file carries no edition, so only a finished import ever has one.
    await imported.exec(`SELECT max(id) FROM places; PRAGMA user_version = ${edition}`);
    return imported;
  } catch (error) {
    await imported.close();
    throw error;
  }
}

/** Imports the atlas unless the copy is this edition, and keeps the connection. A failure is not kept. */
export function createAtlasOpener(edition: number, copy: AtlasCopy): () => Promise<SqlConnection> {
  let opening: Promise<SqlConnection> | undefined;
  return () =>
    (opening ??= openEdition(edition, copy).catch((error: unknown) => {
      opening = undefined;
      throw error;
    }));
}
