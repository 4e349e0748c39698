const FULL_WIDTH_PATTERN = /[\u3000-\ud7af]/;
/** A generous average for Fredoka. A CJK character is 1 em wide. */
const LATIN_CHARACTER_WIDTH_EM = 0.58;

/** Estimates the largest font size at which `text` fits on one line of `lineWidth`. */
export function getFittingFontSize(text: string, lineWidth: number): number {
    const characterWidthEm = FULL_WIDTH_PATTERN.test(text) ? 1 : LATIN_CHARACTER_WIDTH_EM;
    return Math.floor(lineWidth / (text.length * characterWidthEm));
}
