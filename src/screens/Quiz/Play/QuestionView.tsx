import type {ReactElement} from 'react';
import {useAnswerFeedback} from '../../../hooks/useAnswerFeedback';
import {useAutoAdvance} from '../../../hooks/useAutoAdvance';
import {useSpokenPrompt} from '../../../hooks/useSpokenPrompt';
import {getTargetIds, hasOptions} from '../../../rules/questions';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectCurrentQuestion, selectLiveSession} from '../../../store/sessionSelectors';
import {recordAnswer} from '../../../store/sessionThunks';
import {Board} from '../boards/Board';
import {FeedbackBanner} from './FeedbackBanner';
import {HintBar} from './HintBar';

/** One question, from its prompt to its feedback. */
export function QuestionView({isPaused}: {isPaused: boolean}): ReactElement {
    const dispatch = useAppDispatch();
    const {session, phase, imageStyle, removedOptionIds, questionIndex} = useAppSelector(selectLiveSession);
    const question = useAppSelector(selectCurrentQuestion);
    const {playFeedback, isSpeaking} = useAnswerFeedback();
    const targetIds = getTargetIds(question);
    const correctCount = session.answers.filter(answer => answer.correct && targetIds.includes(answer.foodId)).length;
    const outcome = correctCount === targetIds.length ? 'correct' : 'wrong';

    useSpokenPrompt(question);
    useAutoAdvance({outcome: phase === 'feedback' ? outcome : null, isPaused, isSpeaking});

    function handleAnswer(foodId: string, isCorrect: boolean): void {
        const isAccepted = dispatch(recordAnswer(foodId, isCorrect));
        if (isAccepted) {
            // A matched pair is a success for the child even when earlier misses cost its point.
            playFeedback(foodId, isCorrect || question.kind === 'cards');
        }
    }

    return (
        <>
            <Board
                question={question}
                phase={phase}
                isPaused={isPaused}
                imageStyle={imageStyle}
                removedOptionIds={removedOptionIds}
                onAnswer={handleAnswer}
            />
            {hasOptions(question) && <HintBar hasGroupFeedback={'groupId' in question} />}
            {phase === 'feedback' && (
                <FeedbackBanner
                    question={question}
                    questionIndex={questionIndex}
                    correctCount={correctCount}
                    outcome={outcome}
                />
            )}
        </>
    );
}
