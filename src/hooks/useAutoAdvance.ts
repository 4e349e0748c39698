import type {Outcome} from '../entities/Outcome';
import {useAppDispatch} from '../store/hooks';
import {advanceQuestion} from '../store/sessionThunks';
import {useTimeoutAfterSpeech} from './useTimeoutAfterSpeech';

const FEEDBACK_DELAYS_MS = {correct: 1200, wrong: 2200};

type Options = {
    /** Null until the question is answered. */
    outcome: Outcome | null;
    isPaused: boolean;
    isSpeaking: boolean;
};

/** Advances once the feedback delay has passed and the name has been spoken. Mount its caller once per question. */
export function useAutoAdvance({outcome, isPaused, isSpeaking}: Options): void {
    const dispatch = useAppDispatch();
    const delayMs = outcome && FEEDBACK_DELAYS_MS[outcome];

    useTimeoutAfterSpeech(() => dispatch(advanceQuestion()), {delayMs, isPaused, isSpeaking});
}
