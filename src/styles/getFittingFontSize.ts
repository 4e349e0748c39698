const FULL_WIDTH_PATTERN = /[\u3000-\ud7af]/;
/** An upper estimate of Fredoka's mean advance width. A CJK character is 1 em wide. */
const LATIN_CHARACTER_WIDTH_EM = 0.58;

/** Estimates the largest font size at which `text` fits `lineCount` lines of `lineWidth` with no break in a word. */
export function getFittingFontSize(text: string, lineWidth: number, lineCount = 1): number {
    const lineLength = Math.max(Math.ceil(text.length / lineCount), ...text.split(' ').map(word => word.length));
    const characterWidthEm = FULL_WIDTH_PATTERN.test(text) ? 1 : LATIN_CHARACTER_WIDTH_EM;
    return Math.floor(lineWidth / (lineLength * characterWidthEm));
}
