export const MODE_IDS = [
    'whatIsThis',
    'findPhoto',
    'sayOutLoud',
    'findSame',
    'findOddOne',
    'closeUp',
    'shadow',
    'cardMatching',
    'wordPuzzle',
    'jigsaw',
    'matchConnect',
    'sequenceOrder',
    'duelWhatIsThis',
    'duelFindPhoto',
    'quizMaster',
] as const;

export type ModeId = (typeof MODE_IDS)[number];

type ModeKind = 'image' | 'voice' | 'puzzle' | 'memory' | 'multiplayer' | 'host';

export type QuizMode = {
    id: ModeId;
    kind: ModeKind;
    /** The minimum number of eligible foods for a session. */
    minItems: number;
};
