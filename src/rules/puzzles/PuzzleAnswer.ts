/** The outcome for one target food. Every puzzle state lists its answers in the order in which they were decided. */
export type PuzzleAnswer = {foodId: string; isCorrect: boolean};

export function findAnswer(answers: PuzzleAnswer[], foodId: string): PuzzleAnswer | undefined {
    return answers.find(answer => answer.foodId === foodId);
}
