import {useEffect, useEffectEvent} from 'react';
import type {Question} from '../entities/Question';
import {useAppSelector} from '../store/hooks';
import {selectLiveSession} from '../store/sessionSelectors';
import {useFoodLabels} from './useFoodLabels';
import {getInstructionId, useInstruction} from './useInstruction';
import {useSpeech, type Phrase} from './useSpeech';

/** On mount, speaks an instruction that the session has not used yet, and the name that Find the Photo asks for. */
export function useSpokenPrompt(question: Question): void {
    const {narratePhrases} = useSpeech();
    const getFoodLabels = useFoodLabels();
    const instruction = useInstruction(question);
    const questions = useAppSelector(state => selectLiveSession(state).questions);

    const speakPrompt = useEffectEvent(() => {
        const firstOfKind = questions.find(candidate => getInstructionId(candidate) === getInstructionId(question));
        const phrases: Phrase[] = [];
        if (question === firstOfKind) {
            phrases.push(instruction);
        }
        if (question.kind === 'photo') {
            phrases.push(getFoodLabels(question.targetId).name);
        }
        narratePhrases(phrases);
    });

    useEffect(() => speakPrompt(), []);
}
