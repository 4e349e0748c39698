import type {DuelSide} from '../../src/entities/DuelResult';
import type {Language} from '../../src/entities/Language';
import type {Track} from '../../src/entities/Level';
import type {ModeId} from '../../src/entities/QuizMode';

/** One input to the store. A step can arrive in any state, as a late tap or timer does. */
export type Step =
    | {type: 'startMode'; modeId: ModeId}
    | {type: 'startCurrentLevel'; track: Track}
    | {type: 'answerTarget'; isCorrect: boolean; side: DuelSide}
    | {type: 'changeLanguage'; targetLanguage: Language}
    | {type: 'advanceQuestion' | 'buyHint' | 'resetProgress'}
    | {type: 'pauseSession' | 'resumeSession' | 'restartSession' | 'abandonSession'};
