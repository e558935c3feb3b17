// Writes the packed terrain that goes into the atlas.
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { characterFor } from '../../src/services/forecast/terrainFormat';
import { withIceSheets } from './iceSheets';
import { pathArgument, readAlbedo, readHeightsKm } from './reference';
import { TERRAIN_FILE } from './terrainTable';

const folder = pathArgument('tsx scripts/forecast/packTerrain.ts <reference data folder>');
const cells = withIceSheets(readHeightsKm(folder), readAlbedo(folder)).flat();
writeFileSync(TERRAIN_FILE, gzipSync(cells.map(characterFor).join(''), { level: 9 }));
