import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { parseRecording } from '../../dev/recordings/parseRecording';
import { parseSetup } from './parseSetup';
import { replayCalibration } from './replayCalibration';
import { replayReadings, replaySummary } from './replayDrive';

const USAGE =
  'usage: npm run --silent replay -- <recording.csv> <setup.json> ' +
  '[--output readings|summary|calibration]';

/** Returns the text for standard output. Relative paths start at `baseDirectory`. */
export function runReplay(args: string[], baseDirectory: string): string {
  function parseFile<T>(path: string, parse: (text: string) => T): T {
    try {
      return parse(new TextDecoder().decode(readFileSync(resolve(baseDirectory, path))));
    } catch (error) {
      throw new Error(`${path}: ${(error as Error).message}`);
    }
  }

  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { output: { type: 'string', default: 'readings' }, help: { type: 'boolean' } },
  });
  if (values.help) {
    return USAGE;
  }
  const [recordingPath, setupPath] = positionals;
  if (recordingPath === undefined || setupPath === undefined || positionals.length > 2) {
    throw new Error(USAGE);
  }
  const samples = parseFile(recordingPath, parseRecording);
  const setup = parseFile(setupPath, parseSetup);

  switch (values.output) {
    case 'readings':
      return replayReadings(samples, setup);
    case 'summary':
      return JSON.stringify(replaySummary(samples, setup), null, 2);
    case 'calibration':
      return JSON.stringify(replayCalibration(samples), null, 2);
    default:
      throw new Error(
        `--output: expected readings, summary or calibration, found ${values.output}`,
      );
  }
}
