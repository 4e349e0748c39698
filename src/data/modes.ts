import {MODE_IDS, type ModeId, type QuizMode} from '../entities/QuizMode';

const MODE_PROPERTIES: Record<ModeId, Omit<QuizMode, 'id'>> = {
    whatIsThis: {kind: 'image', minItems: 3},
    findPhoto: {kind: 'image', minItems: 3},
    sayOutLoud: {kind: 'voice', minItems: 3},
    findSame: {kind: 'image', minItems: 6},
    findOddOne: {kind: 'image', minItems: 6},
    closeUp: {kind: 'image', minItems: 3},
    shadow: {kind: 'image', minItems: 3},
    cardMatching: {kind: 'memory', minItems: 3},
    wordPuzzle: {kind: 'puzzle', minItems: 3},
    jigsaw: {kind: 'puzzle', minItems: 3},
    matchConnect: {kind: 'puzzle', minItems: 3},
    sequenceOrder: {kind: 'memory', minItems: 3},
    duelWhatIsThis: {kind: 'multiplayer', minItems: 10},
    duelFindPhoto: {kind: 'multiplayer', minItems: 10},
    quizMaster: {kind: 'host', minItems: 3},
};

export const MODES: QuizMode[] = MODE_IDS.map(id => ({id, ...MODE_PROPERTIES[id]}));

export function getMode(id: ModeId): QuizMode {
    return MODES[MODE_IDS.indexOf(id)];
}
