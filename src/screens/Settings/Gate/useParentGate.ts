import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
    createGateChallenge,
    type GateChallenge,
    isGateAnswerCorrect,
    MAX_ANSWER_LENGTH,
} from '../../../rules/parentGate';
import {useServices} from '../../../services/useServices';

type ParentGate = {
    challenge: GateChallenge;
    answer: string;
    missCount: number;
    appendDigit: (digit: string) => void;
    deleteDigit: () => void;
    /** Ignores an empty answer. A wrong one replaces the challenge. */
    submitAnswer: () => void;
};

export function useParentGate(onSuccess: () => void): ParentGate {
    const {t} = useTranslation();
    const {accessibility, getRandom} = useServices();
    const [challenge, setChallenge] = useState(() => createGateChallenge(getRandom));
    const [missCount, setMissCount] = useState(0);
    const [answer, setAnswer] = useState('');
    // Several key presses can arrive before the next render, so the handlers read the answer from a ref.
    const answerRef = useRef(answer);

    function updateAnswer(nextAnswer: string): void {
        answerRef.current = nextAnswer;
        setAnswer(nextAnswer);
    }

    function submitAnswer(): void {
        if (isGateAnswerCorrect(challenge, answerRef.current)) {
            onSuccess();
        } else if (answerRef.current !== '') {
            updateAnswer('');
            setChallenge(createGateChallenge(getRandom));
            setMissCount(count => count + 1);
            accessibility.announceText(t('gate.retry'));
        }
    }

    return {
        challenge,
        answer,
        missCount,
        appendDigit: digit => updateAnswer((answerRef.current + digit).slice(0, MAX_ANSWER_LENGTH)),
        deleteDigit: () => updateAnswer(answerRef.current.slice(0, -1)),
        submitAnswer,
    };
}
