import { mkdir, writeFile } from 'node:fs/promises';
import { WaveFile } from 'wavefile';
import { ALERT_CUES } from '../../src/api/services';
import { AUDIO_SAMPLE_RATE_HZ, synthesizeTone } from './synthesizeTone';
import { TONES } from './tones';

const OUTPUT_DIRECTORY = 'assets/sounds';
const CHANNEL_COUNT = 1;
const BIT_DEPTH = '16';

export async function writeTones(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const cue of ALERT_CUES) {
    const file = new WaveFile();
    file.fromScratch(CHANNEL_COUNT, AUDIO_SAMPLE_RATE_HZ, BIT_DEPTH, synthesizeTone(TONES[cue]));
    await writeFile(`${OUTPUT_DIRECTORY}/${cue}.wav`, file.toBuffer());
  }
}
