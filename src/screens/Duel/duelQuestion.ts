import type {NameQuestion, PhotoQuestion} from '../../entities/Question';
import type {RootState} from '../../store/createStore';
import {selectCurrentQuestion} from '../../store/sessionSelectors';

export type DuelQuestion = NameQuestion | PhotoQuestion;

export const OPTION_COLUMN_COUNTS: Record<DuelQuestion['kind'], number> = {name: 1, photo: 2};

export function selectDuelQuestion(state: RootState): DuelQuestion {
    const question = selectCurrentQuestion(state);
    if (question.kind !== 'name' && question.kind !== 'photo') {
        throw new Error(`question.kind '${question.kind}' has no 1:1 board`);
    }
    return question;
}
