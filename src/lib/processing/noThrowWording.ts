import { ERROR_WORDING } from '@/lib/api/errorWording';
import type { NoThrowDetails, NoThrowReason } from '@/lib/api/types';
import { EVENT_LABELS } from '@/utils/labels';

const TIPS: Record<NoThrowReason, string> = {
  no_person: 'Nobody was in frame. Point the camera at the thrower, and check the clip is upright.',
  too_small:
    'The thrower was too small to measure. Move closer if it is safe, or zoom in with your camera app.',
  body_cut_off:
    'Part of the body was out of frame. Move the phone back until feet and raised hand both show.',
  camera_angle:
    'Too little could be measured from this angle. Set the phone level, at waist height, side-on.',
  poor_visibility: 'The thrower was hard to see. Film in good light, with nobody in the way.',
  no_throw:
    'Someone was in frame, but there was no release. Keep filming until the implement has gone.',
  wrong_event: 'This looks like a different event.',
  wrong_handedness: 'This looks like a throw with the other hand.',
  wrong_shot_style: 'This looks like the other style of put.',
};

const MISMATCH_TITLES: Partial<Record<NoThrowReason, string>> = {
  wrong_event: 'Wrong event?',
  wrong_handedness: 'Wrong hand?',
  wrong_shot_style: 'Wrong style?',
};

export function getNoThrowTitle(reason: NoThrowReason): string {
  return MISMATCH_TITLES[reason] ?? ERROR_WORDING.no_throw_detected.title;
}

export function getNoThrowTip(details: NoThrowDetails): string {
  const { reason, detectedEvent, detectedHandedness, detectedShotStyle } = details;
  if (detectedEvent) return `This looks like ${EVENT_LABELS[detectedEvent].toLowerCase()}.`;
  if (detectedHandedness) return `This looks like a ${detectedHandedness}-handed throw.`;
  if (detectedShotStyle) return `This looks like a ${detectedShotStyle} put.`;
  return TIPS[reason];
}

export function describeNoThrow(details: NoThrowDetails): string {
  const opening = MISMATCH_TITLES[details.reason] ?? `${ERROR_WORDING.no_throw_detected.title}.`;
  return `${opening} ${getNoThrowTip(details)}`;
}

/** Whether the clip is usable, and only the event, hand or style was wrong. */
export function isSetupMismatch(reason: NoThrowReason): boolean {
  return reason in MISMATCH_TITLES;
}
