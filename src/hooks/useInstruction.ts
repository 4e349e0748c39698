import {useTranslation} from 'react-i18next';
import type {NameQuestion, Question} from '../entities/Question';
import {useAppSelector} from '../store/hooks';
import {selectUiLanguage} from '../store/profileSelectors';
import type {Phrase} from './useSpeech';

type InstructionId = NameQuestion['prompt'] | Exclude<Question['kind'], 'name' | 'host'>;

export function getInstructionId(question: Question): InstructionId {
    if (question.kind === 'host') {
        return 'picture';
    }
    return question.kind === 'name' ? question.prompt : question.kind;
}

/** What the child is asked to do, in the UI language. */
export function useInstruction(question: Question): Phrase {
    const {t} = useTranslation();
    const language = useAppSelector(selectUiLanguage);
    return {text: t(`instruction.${getInstructionId(question)}`), language};
}
