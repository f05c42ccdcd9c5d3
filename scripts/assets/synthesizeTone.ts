import type { Note, Timbre, Tone } from './tones';

export const AUDIO_SAMPLE_RATE_HZ = 44_100;

/** -1 dBFS, which leaves headroom for the phone's resampler. */
const PEAK_AMPLITUDE = 0.89;
/** Each note fades in and out over this time, so that it does not click. */
const FADE_S = 0.005;
const TREMOLO_HZ = 32;

/** Returns the amplitude of `note` at `timeS` seconds from the start of its tone. */
function calculateAmplitude(note: Note, timbre: Timbre, timeS: number): number {
  const elapsedS = timeS - note.startMs / 1000;
  const durationS = note.durationMs / 1000;
  if (elapsedS < 0 || elapsedS > durationS) {
    return 0;
  }

  // Phase is the integral of the frequency, which changes linearly from startHz to endHz.
  const sweepHzPerS = (note.endHz - note.startHz) / durationS;
  const phase = 2 * Math.PI * (note.startHz * elapsedS + (sweepHzPerS * elapsedS ** 2) / 2);
  const waveform = timbre.harmonics.reduce(
    (sum, amplitude, index) => sum + amplitude * Math.sin((index + 1) * phase),
    0,
  );

  const fade = Math.min(1, elapsedS / FADE_S, (durationS - elapsedS) / FADE_S);
  const tremolo = 1 - timbre.tremoloDepth * Math.sin(Math.PI * TREMOLO_HZ * elapsedS) ** 2;
  const decay = Math.exp(-timbre.decayRate * elapsedS);
  return waveform * fade * tremolo * decay;
}

/** Returns mono 16-bit PCM samples, normalized to `PEAK_AMPLITUDE`. */
export function synthesizeTone({ notes, timbre }: Tone): Int16Array {
  const durationMs = Math.max(...notes.map(note => note.startMs + note.durationMs));
  const sampleCount = Math.ceil((durationMs / 1000) * AUDIO_SAMPLE_RATE_HZ);
  const samples = Array.from({ length: sampleCount }, (_, index) => {
    const timeS = index / AUDIO_SAMPLE_RATE_HZ;
    return notes.reduce((sum, note) => sum + calculateAmplitude(note, timbre, timeS), 0);
  });

  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return Int16Array.from(samples, sample => Math.round((sample / peak) * PEAK_AMPLITUDE * 0x7fff));
}
