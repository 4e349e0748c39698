import type {OptionQuestion, Question} from '../entities/Question';

export function hasOptions(question: Question): question is OptionQuestion {
    return 'optionIds' in question;
}

/** The foods that each yield one answer. */
export function getTargetIds(question: Question): string[] {
    return 'targetIds' in question ? question.targetIds : [question.targetId];
}

/** Every food that the question shows, once each, targets first. */
export function getFoodIds(question: Question): string[] {
    const optionIds = hasOptions(question) ? question.optionIds : [];
    return [...new Set([...getTargetIds(question), ...optionIds])];
}

export function getCorrectOptionIds(question: OptionQuestion): string[] {
    return question.kind === 'same' ? question.matchIds : [question.targetId];
}

/** The options from which the next hint removes one. The last wrong option is never removed. */
export function getRemovableOptionIds(question: Question, removedOptionIds: string[]): string[] {
    if (!hasOptions(question)) {
        return [];
    }
    const correctIds = getCorrectOptionIds(question);
    const wrongIds = question.optionIds.filter(id => !correctIds.includes(id) && !removedOptionIds.includes(id));
    return wrongIds.length > 1 ? wrongIds : [];
}
