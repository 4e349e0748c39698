import type {FontWeight} from './fonts';

export const TEXT_VARIANTS = {
    display: {fontSize: 46, weight: 'semibold'},
    title: {fontSize: 28, weight: 'semibold'},
    option: {fontSize: 24, weight: 'semibold'},
    button: {fontSize: 22, weight: 'semibold'},
    section: {fontSize: 20, weight: 'semibold'},
    body: {fontSize: 18, weight: 'medium'},
    label: {fontSize: 16, weight: 'semibold'},
    caption: {fontSize: 15, weight: 'medium'},
} as const satisfies Record<string, {fontSize: number; weight: FontWeight}>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Play screens never scroll, so the system font scale applies only up to this factor. */
export const MAX_FONT_SCALE = 1.4;

const MAX_DISPLAY_COLUMN_COUNT = 10;
const FULL_WIDTH_PATTERN = /[\u3000-\ud7af]/;

/** The largest variant in which `text` fits one line of a phone. A CJK character is two columns wide. */
export function getHeadlineVariant(text: string): TextVariant {
    const columnCount = text.length * (FULL_WIDTH_PATTERN.test(text) ? 2 : 1);
    return columnCount <= MAX_DISPLAY_COLUMN_COUNT ? 'display' : 'title';
}
