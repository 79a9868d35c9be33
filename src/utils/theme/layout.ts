export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { sm: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 52;
export const MOTION_DURATION_MS = 200;
