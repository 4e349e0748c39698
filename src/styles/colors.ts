export const COLORS = {
    background: '#FFF8EC',
    surface: '#FFFFFF',
    text: '#3B2A24',
    secondaryText: '#725E52',
    textOnFill: '#FFFFFF',
    disabledIcon: '#B9A68E',
    border: '#EBDCC3',
    emptySlot: '#F4E9D6',
    scrim: 'rgba(59, 42, 36, 0.66)',
} as const;

/** `text` is the colour for text under 19 pt on a surface or on the hue's tint. */
export const HUES = {
    green: {fill: '#2B9A3E', edge: '#1D722C', border: '#B5DFA6', tint: '#E2F5D8', text: '#1D722C'},
    red: {fill: '#E8344E', edge: '#B51F37', border: '#F8BAC1', tint: '#FFE3E6', text: '#B51F37'},
    blue: {fill: '#3F6FE0', edge: '#2A4FAE', border: '#B7CDF7', tint: '#E1ECFF', text: '#2A4FAE'},
    purple: {fill: '#8B52D9', edge: '#6736AB', border: '#D5BDF5', tint: '#F0E6FF', text: '#6736AB'},
    yellow: {fill: '#FFC531', edge: '#DB9400', border: '#F5D987', tint: '#FFF1C7', text: '#8A5A00'},
} as const;

export type Hue = keyof typeof HUES;

export const SCENERY_COLORS = {
    skyTop: '#A9E0FF',
    skyBottom: '#EAF8FF',
    farHill: '#C8ECA4',
    middleHill: '#B6E58F',
    nearHill: '#8FD46B',
    path: '#FFF3D6',
    foliage: '#5DBB57',
    trunk: '#A9744A',
} as const;
