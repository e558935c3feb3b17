// Writes the packed terrain that goes into the atlas.
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { characterFor } from '../../src/services/forecast/terrainFormat';
import { getDataDirectory } from './dataDirectory';
import { withIceSheets } from './iceSheets';
import { DATA_FILES, readAlbedo, readHeightsKm } from './reference';
import { TERRAIN_FILE } from './terrainTable';

const dataDirectory = getDataDirectory([DATA_FILES.elevation, DATA_FILES.albedo]);
const cells = withIceSheets(readHeightsKm(dataDirectory), readAlbedo(dataDirectory)).flat();
writeFileSync(TERRAIN_FILE, gzipSync(cells.map(characterFor).join(''), { level: 9 }));
