import type {Difficulty} from './Food';
import type {ModeId} from './QuizMode';

export const TRACKS = ['image', 'voice'] as const;

export type Track = (typeof TRACKS)[number];

export type LevelKey = {track: Track; number: number};

export type Level = LevelKey & {
    modeIds: ModeId[];
    difficultyMax: Difficulty;
    questionCount: number;
    passPercent: number;
};
