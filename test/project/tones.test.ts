import { readFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { synthesizeTone } from '../../scripts/assets/synthesizeTone';
import { TONES } from '../../scripts/assets/tones';
import { ALERT_CUES } from '../../src/api/services';
import { resolvePath } from './projectFiles';

const FULL_SCALE = 32768;

function readTone(cue) {
  const file = new WaveFile(readFileSync(resolvePath(`assets/sounds/${cue}.wav`)));
  return { sampleRateHz: file.fmt.sampleRate, samples: Array.from(file.getSamples()) };
}

/** Measures a tone's file. A note is a run of samples between silences of at least 10 ms. */
function measureTone(cue) {
  const { sampleRateHz, samples } = readTone(cue);
  const audibleIndexes = [...samples.keys()].filter(index => samples[index] !== 0);
  const gapCount = audibleIndexes.filter(
    (index, position) => index - audibleIndexes[position - 1] > sampleRateHz / 100,
  ).length;
  const cycleCount = samples.filter(
    (sample, index) => sample > 0 && samples[index - 1] <= 0,
  ).length;
  const energy = samples.reduce((sum, sample) => sum + (sample / FULL_SCALE) ** 2, 0);
  return {
    durationS: samples.length / sampleRateHz,
    noteCount: gapCount + 1,
    pitchHz: cycleCount / (audibleIndexes.length / sampleRateHz),
    levelDbfs: 10 * Math.log10(energy / audibleIndexes.length),
  };
}

describe.each(ALERT_CUES)('%s.wav', cue => {
  test('matches its definition, so npm run assets has been run', () => {
    const { samples } = readTone(cue);
    const expectedSamples = synthesizeTone(TONES[cue]);

    expect(samples).toHaveLength(expectedSamples.length);
    // Math.sin may differ in its last bit between platforms, which can change the rounding.
    expect(samples.every((sample, index) => Math.abs(sample - expectedSamples[index]) <= 1)).toBe(
      true,
    );
  });

  test('lasts under 0.9 s', () => {
    expect(measureTone(cue).durationS).toBeLessThan(0.9);
  });

  test('has an RMS level above -10 dBFS', () => {
    expect(measureTone(cue).levelDbfs).toBeGreaterThan(-10);
  });

  test('has a pitch between 700 and 3200 Hz', () => {
    const { pitchHz } = measureTone(cue);

    expect(pitchHz).toBeGreaterThan(700);
    expect(pitchHz).toBeLessThan(3200);
  });
});

test('the lower tip tone is over an octave above the higher grip tone', () => {
  expect(measureTone('tipWarning').pitchHz).toBeGreaterThan(2 * measureTone('gripDanger').pitchHz);
});

test.each(['tip', 'grip'])('%s danger is higher and has more notes than its warning', limit => {
  const danger = measureTone(`${limit}Danger`);
  const warning = measureTone(`${limit}Warning`);

  expect(danger.pitchHz).toBeGreaterThan(warning.pitchHz);
  expect(danger.noteCount).toBeGreaterThan(warning.noteCount);
});
