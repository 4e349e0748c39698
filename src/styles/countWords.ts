/** As a label's `numberOfLines`, this makes a single long word shrink to fit, and not break in the middle. */
export function countWords(text: string): number {
    return text.split(/[ \n]/).length;
}
