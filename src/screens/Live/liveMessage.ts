import type { LiveDisplay } from '../../api/drives/liveDisplay';
import type { NoReadingCause } from '../../api/drives/reading';
import { getAdvisory, type AlertLevel } from '../../api/limits/advisory';

export type BannerTone = AlertLevel | 'waiting' | 'paused' | 'fault';

export interface LiveMessage {
  tone: BannerTone;
  title: string;
  detail: string | null;
}

const SETTLING_MARKER = '~ settling';

const NO_READING_CAUSES: Record<NoReadingCause, string> = {
  stalled: 'The motion sensors have stopped.',
  lowVerticalForce: 'Phone out of position, or vehicle not upright.',
};

function getReadingMessage({
  status,
  gripPct,
  tipPct,
  nearer,
  condition,
}: LiveDisplay): LiveMessage {
  if (gripPct === null || tipPct === null || nearer === null) {
    return { tone: 'waiting', title: SETTLING_MARKER, detail: null };
  }
  const { level, sentence, secondSentence } = getAdvisory(
    { gripPct, tipPct },
    condition.surface,
    nearer,
  );
  return {
    tone: level,
    title: sentence,
    detail: status === 'settling' ? SETTLING_MARKER : secondSentence,
  };
}

export function getLiveMessage(display: LiveDisplay): LiveMessage {
  switch (display.status) {
    case 'starting':
      return { tone: 'waiting', title: 'Starting the sensors…', detail: null };
    case 'paused':
      return { tone: 'paused', title: 'Paused', detail: 'Readings resume when you return.' };
    case 'phoneMoved':
      return {
        tone: 'fault',
        title: 'Phone moved',
        detail: 'Put it back in position, or check the mount.',
      };
    case 'noReading':
    case 'unavailable':
      return {
        tone: 'fault',
        title: 'No reading',
        detail: NO_READING_CAUSES[display.noReadingCause ?? 'stalled'],
      };
    case 'valid':
    case 'settling':
      return getReadingMessage(display);
  }
}
