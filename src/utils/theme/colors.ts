/** Colours that lie on the hero gradient, an action fill or video, so no theme changes them. */
const fixedColors = {
  actionFill: '#FF7A00',
  onAction: '#1A1625',

  onHero: '#FFFFFF',
  onHeroVariant: '#E9E3FF',
  heroControlFill: 'rgba(255, 255, 255, 0.14)',
  heroLine: 'rgba(255, 255, 255, 0.16)',
  heroSuccess: '#BBF7D0',

  videoBackground: '#0B0B14',
  overlayFill: 'rgba(11, 11, 20, 0.7)',
  overlayPanel: 'rgba(17, 17, 30, 0.94)',
  overlayDim: 'rgba(11, 11, 20, 0.62)',
  onOverlay: '#FFFFFF',
  onOverlayVariant: '#D4D6E0',
  poseLine: '#FFFFFF',
  poseOutline: 'rgba(11, 11, 20, 0.55)',
  recording: '#F03E3E',

  scrim: 'rgba(8, 8, 16, 0.66)',
  transparent: 'transparent',
};

export const darkColors = {
  ...fixedColors,
  screenBackground: '#1A1A2E',
  surface: '#252A3A',
  controlFill: 'rgba(255, 255, 255, 0.07)',
  controlBorder: 'rgba(255, 255, 255, 0.16)',
  divider: 'rgba(255, 255, 255, 0.09)',
  trackFill: 'rgba(255, 255, 255, 0.1)',
  onSurface: '#F2F2F2',
  onSurfaceVariant: '#A9ADBD',
  actionText: '#FF7A00',
  actionTint: 'rgba(255, 122, 0, 0.12)',
  phaseTrack: '#5B4D8A',
  statusInfo: '#A78BFA',
  statusSuccess: '#4ADE80',
  statusWarning: '#FBBF24',
  statusError: '#FF7B72',
  infoTint: 'rgba(167, 139, 250, 0.08)',
  successTint: 'rgba(74, 222, 128, 0.12)',
  warningTint: 'rgba(251, 191, 36, 0.12)',
  errorTint: 'rgba(255, 123, 114, 0.12)',
};

export type ThemeColors = typeof darkColors;
export type ColorToken = keyof ThemeColors;

export const lightColors: ThemeColors = {
  ...fixedColors,
  screenBackground: '#F0EDF7',
  surface: '#FFFFFF',
  controlFill: 'rgba(26, 22, 37, 0.06)',
  controlBorder: 'rgba(26, 22, 37, 0.2)',
  divider: 'rgba(26, 22, 37, 0.11)',
  trackFill: 'rgba(26, 22, 37, 0.09)',
  onSurface: '#1A1625',
  onSurfaceVariant: '#564E6E',
  actionText: '#A84C00',
  actionTint: 'rgba(255, 214, 170, 0.36)',
  phaseTrack: '#B794E8',
  statusInfo: '#6D28D9',
  statusSuccess: '#15753A',
  statusWarning: '#8A5A00',
  statusError: '#C62222',
  infoTint: 'rgba(109, 40, 217, 0.09)',
  successTint: 'rgba(74, 222, 128, 0.16)',
  warningTint: 'rgba(251, 191, 36, 0.18)',
  errorTint: 'rgba(255, 123, 114, 0.1)',
};

export const heroGradient = {
  colors: ['#1E1B4B', '#5B21B6', '#7C3AED'],
  locations: [0, 0.62, 1],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 1 },
} as const;

/** The hero gradient's violet, fading into the dark theme's ground. */
export const backdropGradient = {
  colors: ['#6D28D9', '#2E1A66', darkColors.screenBackground],
  locations: [0, 0.36, 0.72],
  start: { x: 0.75, y: 0 },
  end: { x: 0.25, y: 1 },
} as const;
