/** The fewest correct answers out of `questionCount` that reach `passPercent`. */
export function getPassCount(questionCount: number, passPercent: number): number {
    return Math.ceil((questionCount * passPercent) / 100);
}
