import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

const USAGE_EXIT_CODE = 2;

function exitWithError(message: string): never {
  console.error(`${message}\nThe reference data is not in this repository; see docs/forecast.md.`);
  process.exit(USAGE_EXIT_CODE);
}

/** Returns the script's only argument. Exits with an error unless it is a directory with `requiredFiles`. */
export function getDataDirectory(requiredFiles: string[]): string {
  const [dataDirectory, ...extraArguments] = process.argv.slice(2);
  if (!dataDirectory || extraArguments.length > 0) {
    exitWithError(`Expected 1 argument: the directory that contains ${requiredFiles.join(', ')}.`);
  }
  const missingFiles = requiredFiles.filter((name) => !existsSync(join(dataDirectory, name)));
  if (missingFiles.length > 0) {
    exitWithError(`Cannot find ${missingFiles.join(', ')} in the directory ${resolve(dataDirectory)}.`);
  }
  return dataDirectory;
}
