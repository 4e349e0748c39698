import type {IconName} from '../../../components/Icon';
import type {ImageStyle} from '../../../entities/ImageStyle';
import type {ModeId} from '../../../entities/QuizMode';
import {COLORS, type Hue, HUES} from '../../../styles/colors';

type Content =
    | {kind: 'food'; foodId: string; variant?: ImageStyle | 'silhouette'}
    | {kind: 'closeUp'; foodId: string}
    | {kind: 'icon'; icon: IconName; color: string}
    | {kind: 'text'; text: string; color?: string}
    | {kind: 'box'; height: number; color: string};

/** `x` and `y` offset the layer's centre from the illustration's centre; all lengths are percent of its width. */
export type Layer = Content & {x: number; y: number; size: number; angleDegrees?: number};

const DUEL_HALVES: Layer[] = [
    {kind: 'box', color: HUES.red.border, x: -24, y: 0, size: 44, height: 68},
    {kind: 'box', color: HUES.blue.border, x: 24, y: 0, size: 44, height: 68},
];

/** Each mode's tile picture, as layers from back to front. */
export const MODE_ILLUSTRATIONS: Record<ModeId, {hue: Hue; layers: Layer[]}> = {
    whatIsThis: {
        hue: 'red',
        layers: [
            {kind: 'food', foodId: 'apple', x: -10, y: 0, size: 74},
            {kind: 'text', text: '?', color: HUES.red.fill, x: 33, y: 0, size: 42, angleDegrees: 8},
        ],
    },
    findPhoto: {
        hue: 'yellow',
        layers: [
            {kind: 'food', foodId: 'banana', variant: 'realistic', x: -21, y: -18, size: 38},
            {kind: 'food', foodId: 'apple', variant: 'realistic', x: 21, y: -18, size: 38},
            {kind: 'food', foodId: 'kiwi', variant: 'realistic', x: -21, y: 20, size: 38},
            {kind: 'food', foodId: 'orange', variant: 'realistic', x: 21, y: 20, size: 38},
        ],
    },
    sayOutLoud: {
        hue: 'purple',
        layers: [
            {kind: 'food', foodId: 'strawberry', x: -14, y: 0, size: 74},
            {kind: 'box', color: HUES.purple.fill, x: 20, y: 6, size: 4, height: 12},
            {kind: 'box', color: HUES.purple.fill, x: 27, y: 6, size: 4, height: 28},
            {kind: 'box', color: HUES.purple.fill, x: 34, y: 6, size: 4, height: 19},
            {kind: 'box', color: HUES.purple.fill, x: 41, y: 6, size: 4, height: 9},
        ],
    },
    findSame: {
        hue: 'green',
        layers: [
            {kind: 'food', foodId: 'cabbage', x: -23, y: 2, size: 50},
            {kind: 'food', foodId: 'cabbage', x: 23, y: 2, size: 50},
        ],
    },
    findOddOne: {
        hue: 'blue',
        layers: [
            {kind: 'food', foodId: 'apple', x: -21, y: -18, size: 38},
            {kind: 'food', foodId: 'apple', x: 21, y: -18, size: 38},
            {kind: 'food', foodId: 'apple', x: -21, y: 20, size: 38},
            {kind: 'food', foodId: 'broccoli', x: 21, y: 20, size: 38},
        ],
    },
    closeUp: {hue: 'red', layers: [{kind: 'closeUp', foodId: 'kiwi', x: 0, y: -1, size: 74}]},
    shadow: {hue: 'yellow', layers: [{kind: 'food', foodId: 'banana', variant: 'silhouette', x: 0, y: 0, size: 76}]},
    cardMatching: {
        hue: 'blue',
        layers: [
            {kind: 'box', color: COLORS.surface, x: -22, y: 0, size: 40, height: 52, angleDegrees: -8},
            {kind: 'food', foodId: 'apple', x: -22, y: 0, size: 40, angleDegrees: -8},
            {kind: 'box', color: HUES.blue.fill, x: 23, y: 0, size: 40, height: 52, angleDegrees: 8},
            {kind: 'icon', icon: 'leaf', color: COLORS.surface, x: 23, y: 0, size: 18},
        ],
    },
    wordPuzzle: {
        hue: 'green',
        layers: [
            {kind: 'box', color: COLORS.surface, x: -31, y: 2, size: 28, height: 38, angleDegrees: -8},
            {kind: 'box', color: COLORS.surface, x: 0, y: -2, size: 28, height: 38},
            {kind: 'box', color: COLORS.surface, x: 31, y: 2, size: 28, height: 38, angleDegrees: 8},
            {kind: 'text', text: 'F', x: -31, y: 2, size: 23, angleDegrees: -8},
            {kind: 'text', text: 'I', x: 0, y: -2, size: 23},
            {kind: 'text', text: 'G', x: 31, y: 2, size: 23, angleDegrees: 8},
        ],
    },
    jigsaw: {
        hue: 'purple',
        layers: [
            {kind: 'food', foodId: 'broccoli', x: -15, y: 0, size: 70},
            {kind: 'icon', icon: 'puzzle-piece', color: HUES.purple.fill, x: 25, y: 12, size: 36, angleDegrees: 12},
        ],
    },
    matchConnect: {
        hue: 'red',
        layers: [
            {kind: 'box', color: HUES.red.fill, x: -6, y: 2, size: 36, height: 5, angleDegrees: -28},
            {kind: 'box', color: COLORS.surface, x: -28, y: 14, size: 34, height: 28},
            {kind: 'text', text: 'Aa', x: -28, y: 14, size: 18},
            {kind: 'food', foodId: 'kiwi', x: 22, y: -8, size: 52},
        ],
    },
    sequenceOrder: {
        hue: 'yellow',
        layers: [
            {kind: 'text', text: '1', x: -31, y: -20, size: 19},
            {kind: 'text', text: '2', x: 0, y: -20, size: 19},
            {kind: 'text', text: '3', x: 31, y: -20, size: 19},
            {kind: 'food', foodId: 'apple', x: -31, y: 11, size: 35},
            {kind: 'food', foodId: 'banana', x: 0, y: 11, size: 35},
            {kind: 'food', foodId: 'broccoli', x: 31, y: 11, size: 35},
        ],
    },
    duelWhatIsThis: {
        hue: 'yellow',
        layers: [
            ...DUEL_HALVES,
            {kind: 'text', text: '?', color: HUES.red.edge, x: -34, y: 0, size: 28},
            {kind: 'text', text: '?', color: HUES.blue.edge, x: 34, y: 0, size: 28},
            {kind: 'food', foodId: 'apple', x: 0, y: 0, size: 58},
        ],
    },
    duelFindPhoto: {
        hue: 'yellow',
        layers: [
            ...DUEL_HALVES,
            {kind: 'food', foodId: 'kiwi', variant: 'realistic', x: -24, y: 10, size: 42},
            {kind: 'food', foodId: 'orange', variant: 'realistic', x: 24, y: 8, size: 42},
            {kind: 'box', color: COLORS.surface, x: 0, y: -22, size: 36, height: 24},
            {kind: 'text', text: 'Aa', x: 0, y: -22, size: 17},
        ],
    },
    quizMaster: {
        hue: 'green',
        layers: [
            {kind: 'box', color: COLORS.surface, x: 0, y: -10, size: 68, height: 48},
            {kind: 'food', foodId: 'banana', x: 0, y: -10, size: 44},
            {kind: 'icon', icon: 'user', color: HUES.red.fill, x: -26, y: 27, size: 22},
            {kind: 'icon', icon: 'user', color: HUES.blue.fill, x: 0, y: 27, size: 22},
            {kind: 'icon', icon: 'user', color: HUES.purple.fill, x: 26, y: 27, size: 22},
        ],
    },
};
