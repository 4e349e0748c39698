import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {DuelSide} from '../../entities/DuelResult';
import {useAnswerFeedback} from '../../hooks/useAnswerFeedback';
import {useAutoAdvance} from '../../hooks/useAutoAdvance';
import {usePausableTimeout} from '../../hooks/usePausableTimeout';
import {useSpokenPrompt} from '../../hooks/useSpokenPrompt';
import {recordDuelPoint} from '../../store/duelThunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsFeedbackPhase, selectLiveSession} from '../../store/sessionSelectors';
import {DuelLayout} from './DuelLayout';
import {DuelPrompt} from './DuelPrompt';
import {selectDuelQuestion} from './duelQuestion';
import {EmptyOptions} from './EmptyOptions';
import {SideOptions} from './SideOptions';

/** Showing the prompt first takes most of the gain out of tapping at random. */
const OPTIONS_DELAY_MS = 1500;

export function DuelQuestionView({isPaused}: {isPaused: boolean}): ReactElement {
    const {t} = useTranslation();
    const dispatch = useAppDispatch();
    const question = useAppSelector(selectDuelQuestion);
    const imageStyle = useAppSelector(state => selectLiveSession(state).imageStyle);
    const isClosed = useAppSelector(selectIsFeedbackPhase);
    const {playFeedback, isSpeaking} = useAnswerFeedback();
    const [areOptionsShown, setAreOptionsShown] = useState(false);
    const isPointAvailableRef = useRef(true);

    function claimPoint(): boolean {
        const wasAvailable = isPointAvailableRef.current;
        isPointAvailableRef.current = false;
        return wasAvailable;
    }

    function recordPoint(side: DuelSide, isFirstTap: boolean): void {
        const isAccepted = dispatch(recordDuelPoint(side, isFirstTap));
        if (isAccepted) {
            playFeedback(question.targetId, true, t(`duel.side.${side}`));
        }
    }

    useSpokenPrompt(question);
    usePausableTimeout(() => setAreOptionsShown(true), OPTIONS_DELAY_MS, isPaused);
    useAutoAdvance({outcome: isClosed ? 'correct' : null, isPaused, isSpeaking});

    function renderOptions(side: DuelSide): ReactElement {
        if (!areOptionsShown) {
            return <EmptyOptions />;
        }
        return (
            <SideOptions
                side={side}
                question={question}
                imageStyle={imageStyle}
                isClosed={isClosed}
                isPaused={isPaused}
                claimPoint={claimPoint}
                onScore={isFirstTap => recordPoint(side, isFirstTap)}
            />
        );
    }

    return (
        <DuelLayout renderOptions={renderOptions}>
            <DuelPrompt question={question} imageStyle={imageStyle} />
        </DuelLayout>
    );
}
