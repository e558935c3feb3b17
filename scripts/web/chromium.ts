import { sync as which } from 'which';

const WINDOWS_INSTALL_DIRECTORIES = [process.env.LOCALAPPDATA, process.env.PROGRAMFILES].filter(Boolean);

const DEFAULT_EXECUTABLES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  ...WINDOWS_INSTALL_DIRECTORIES.flatMap((directory) => [
    `${directory}\\Chromium\\Application\\chrome.exe`,
    `${directory}\\Google\\Chrome\\Application\\chrome.exe`,
  ]),
];

/** Returns the path of the installed Chromium. The `CHROMIUM` environment variable overrides the search. */
export function findChromiumExecutable(): string {
  const candidates = process.env.CHROMIUM ? [process.env.CHROMIUM] : DEFAULT_EXECUTABLES;
  const executablePath = candidates.map((name) => which(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `No Chromium executable found (tried ${candidates.join(', ')}). Install it, or set CHROMIUM to its path.`,
    );
  }
  return executablePath;
}
