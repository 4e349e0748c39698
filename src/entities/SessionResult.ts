export type SessionResult = {
    correctCount: number;
    totalCount: number;
    starCount: number;
    coinsEarned: number;
    missedFoodIds: string[];
    /** Always false in free play. */
    isLevelCleared: boolean;
};
