import type { ColorToken } from './colors';

/** Pairs of a tinted fill and the text colour that is legible on it. */
export const tones = {
  neutral: { fill: 'controlFill', text: 'onSurfaceVariant' },
  action: { fill: 'actionTint', text: 'actionText' },
  info: { fill: 'infoTint', text: 'statusInfo' },
  success: { fill: 'successTint', text: 'statusSuccess' },
  warning: { fill: 'warningTint', text: 'statusWarning' },
  error: { fill: 'errorTint', text: 'statusError' },
  overlay: { fill: 'overlayFill', text: 'onOverlay' },
} as const satisfies Record<string, { fill: ColorToken; text: ColorToken }>;

export type Tone = keyof typeof tones;
