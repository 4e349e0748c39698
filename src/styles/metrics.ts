export type Point = {x: number; y: number};

export type Size = {width: number; height: number};

export const SIZE_CLASS_SCALES = {compact: 0.87, regular: 1, tablet: 1.3};

export const RADII = {small: 14, card: 20, button: 22, panel: 32, round: 999} as const;

export const SPACING = {tiny: 4, small: 8, medium: 12, large: 16, screen: 20} as const;

export const BORDER_WIDTH = 2;

/** The height of the solid edge under a pressable, and the distance that it sinks when pressed. */
export const EDGE_HEIGHT = 4;

export const MIN_TOUCH_SIZE = 48;

export const MAX_CONTENT_WIDTH = 760;
