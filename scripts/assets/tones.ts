import type { AlertCue } from '../../src/api/services';

export interface Note {
  startMs: number;
  durationMs: number;
  startHz: number;
  endHz: number;
}

export interface Timbre {
  /** Relative amplitudes, starting with the fundamental. */
  harmonics: number[];
  /** Depth of the amplitude modulation that makes a note rough, from 0 to 1. */
  tremoloDepth: number;
  /** Exponential decay rate in 1/s. 0 sustains the note. */
  decayRate: number;
}

export interface Tone {
  timbre: Timbre;
  notes: Note[];
}

const WHISTLE: Timbre = { harmonics: [1, 0, 0.15], tremoloDepth: 0, decayRate: 0 };
const BUZZER: Timbre = {
  harmonics: [1, 0, 0.45, 0, 0.25, 0, 0.15],
  tremoloDepth: 0.35,
  decayRate: 0,
};
const CHIME: Timbre = { harmonics: [1, 0.3], tremoloDepth: 0, decayRate: 4 };

function repeatNote(count: number, periodMs: number, note: Omit<Note, 'startMs'>): Note[] {
  return Array.from({ length: count }, (_, index) => ({ ...note, startMs: index * periodMs }));
}

/**
 * Tip is a high whistle in short rising sweeps, and grip a low buzz in long level notes. Danger is
 * higher and faster than warning. Every fundamental is between 700 and 3200 Hz: above engine
 * noise, and where a phone speaker is loudest.
 */
export const TONES: Record<AlertCue, Tone> = {
  tipDanger: {
    timbre: WHISTLE,
    notes: repeatNote(6, 130, { durationMs: 100, startHz: 2200, endHz: 3200 }),
  },
  tipWarning: {
    timbre: WHISTLE,
    notes: repeatNote(2, 260, { durationMs: 160, startHz: 1700, endHz: 2300 }),
  },
  gripDanger: {
    timbre: BUZZER,
    notes: repeatNote(3, 280, { durationMs: 220, startHz: 932, endHz: 932 }),
  },
  gripWarning: {
    timbre: BUZZER,
    notes: [{ startMs: 0, durationMs: 500, startHz: 740, endHz: 740 }],
  },
  readingLost: {
    timbre: CHIME,
    notes: [
      { startMs: 0, durationMs: 200, startHz: 1568, endHz: 1568 },
      { startMs: 220, durationMs: 200, startHz: 1319, endHz: 1319 },
      { startMs: 440, durationMs: 380, startHz: 1047, endHz: 1047 },
    ],
  },
};
