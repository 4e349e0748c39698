import type {Track} from '../../entities/Level';
import {SCENERY_COLORS} from '../../styles/colors';

const DAY_PALETTE = {...SCENERY_COLORS, pathEdge: '#E6CE98', water: '#8FD6F7', flower: '#FFFFFF'};

export type MapPalette = Record<Exclude<keyof typeof DAY_PALETTE, 'trunk'>, string>;

// The sky stays light enough for the dark header text and status bar.
const EVENING_PALETTE: MapPalette = {
    skyTop: '#B3A0F0',
    skyBottom: '#FFD2B3',
    farHill: '#7FB2B0',
    middleHill: '#629BA3',
    nearHill: '#4B8294',
    path: '#FBE3CF',
    pathEdge: '#C9A9AE',
    foliage: '#2F6675',
    water: '#A9A6EC',
    flower: '#FFE9A3',
};

export const MAP_PALETTES: Record<Track, MapPalette> = {image: DAY_PALETTE, voice: EVENING_PALETTE};

export const HALO_COLOR = 'rgba(255, 255, 255, 0.6)';
