import type { ThrowEvent } from '@/lib/api/types';

export const CIRCLE_SECTOR_ANGLE_DEG = 34.92;
export const JAVELIN_SECTOR_ANGLE_DEG = 28.96;

/** The athlete decides when it is safe; the app never tells anyone to throw now. */
export const RECORDING_ANNOUNCEMENT = 'Recording. Throw when the sector is clear.';

interface FilmingAdvice {
  /** The label of the phone in the diagram. */
  caption: string;
  position: string;
  timing: string;
  safety: string;
}

export const FILMING_ADVICE: Record<ThrowEvent, FilmingAdvice> = {
  discus: {
    caption: 'Side-on, outside the cage',
    position: 'Level with the circle, 6 to 8 m away',
    timing: 'Start before the wind-up',
    safety:
      'Stay 2 m from the netting. No cage? Prop the phone up and stand well behind the circle.',
  },
  shot: {
    caption: 'Side-on, behind the board',
    position: 'Level with the circle, 5 to 7 m away',
    timing: 'Start before the first movement',
    safety:
      'Never film from ahead of the board. Prop the phone up and stand well behind the circle.',
  },
  hammer: {
    caption: 'Side-on, outside the cage',
    position: 'Level with the circle, 7 to 9 m away',
    timing: 'Start before the first wind',
    safety:
      'Never throw hammer without a cage. Keep clear of its gates, 2\u00a0m from the netting.',
  },
  javelin: {
    caption: 'Side-on, behind the arc',
    position: '6 m behind the arc, 10 to 12 m away',
    timing: 'Catch the crossovers and the release',
    safety:
      'Never film from ahead of the arc. Prop the phone up and stand well behind the thrower.',
  },
};
