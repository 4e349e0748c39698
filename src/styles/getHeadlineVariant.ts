import type {TextVariant} from './typography';

const MAX_DISPLAY_COLUMN_COUNT = 10;
const FULL_WIDTH_PATTERN = /[\u3000-\ud7af]/;

/** The largest variant in which `text` fits one line of a phone. A CJK character is two columns wide. */
export function getHeadlineVariant(text: string): TextVariant {
    const columnCount = text.length * (FULL_WIDTH_PATTERN.test(text) ? 2 : 1);
    return columnCount <= MAX_DISPLAY_COLUMN_COUNT ? 'display' : 'title';
}
