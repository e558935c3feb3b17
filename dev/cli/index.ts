// Answers each line of stdin with one line of JSON, from the services that ship.
import { createInterface } from 'node:readline';
import { forecastReply } from './forecast';
import { placesReply } from './places';

interface Command {
  reply(line: string): Promise<unknown>;
  /** Printed for a blank or refused line, so that output lines stay beside their input lines. */
  nothing: unknown;
}

const COMMANDS = new Map<string | undefined, Command>([
  ['forecast', { reply: forecastReply, nothing: null }],
  ['places', { reply: placesReply, nothing: [] }],
]);

const USAGE = `Usage: npm run -s cli -- forecast|places
Reads lines from standard input, and prints one line of JSON for each.
  forecast   lat,lon,ISO time   such as -33.87,151.21,2027-01-10T01:00:00Z
  places     a place's name     such as Paris, TX`;

async function answerLines({ reply, nothing }: Command): Promise<void> {
  let lineNumber = 0;
  for await (const text of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber += 1;
    // Trimming also drops a byte order mark.
    const line = text.trim();
    let answer = nothing;
    try {
      if (line) answer = await reply(line);
    } catch (error) {
      console.error(`Line ${lineNumber}: ${error instanceof Error ? error.message : String(error)}`);
      process.exitCode = 1;
    }
    console.log(JSON.stringify(answer));
  }
}

const [name, ...extra] = process.argv.slice(2);
const command = COMMANDS.get(name);
if (command && extra.length === 0) {
  void answerLines(command);
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
