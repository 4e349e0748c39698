import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {DuelSide} from '../../entities/DuelResult';
import {useAnswerFeedback} from '../../hooks/useAnswerFeedback';
import {useAutoAdvance} from '../../hooks/useAutoAdvance';
import {usePausableTimeout} from '../../hooks/usePausableTimeout';
import {useReportAfterPaint} from '../../hooks/useReportAfterPaint';
import {useSpokenPrompt} from '../../hooks/useSpokenPrompt';
import {recordDuelPoint} from '../../store/duelThunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectLiveSession} from '../../store/sessionSelectors';
import {DuelLayout} from './DuelLayout';
import {DuelPrompt} from './DuelPrompt';
import {selectDuelQuestion} from './duelQuestion';
import {EmptyOptions} from './EmptyOptions';
import {SideOptions} from './SideOptions';

/** Showing the prompt first takes most of the gain out of tapping at random. */
const OPTIONS_DELAY_MS = 1500;

type CorrectTap = {side: DuelSide; isFirstTap: boolean};

export function DuelQuestionView({isPaused}: {isPaused: boolean}): ReactElement {
    const {t} = useTranslation();
    const dispatch = useAppDispatch();
    const question = useAppSelector(selectDuelQuestion);
    const imageStyle = useAppSelector(state => selectLiveSession(state).imageStyle);
    const isClosed = useAppSelector(state => selectLiveSession(state).phase === 'feedback');
    const {playFeedback, isSpeaking} = useAnswerFeedback();
    const [areOptionsShown, setAreOptionsShown] = useState(false);
    const [scoringTap, setScoringTap] = useState<CorrectTap | null>(null);

    function recordPoint({side, isFirstTap}: CorrectTap): void {
        const isAccepted = dispatch(recordDuelPoint(side, isFirstTap));
        if (isAccepted) {
            playFeedback(question.targetId, true, t(`duel.side.${side}`));
        }
    }

    useSpokenPrompt(question);
    usePausableTimeout(() => setAreOptionsShown(true), OPTIONS_DELAY_MS, isPaused);
    useReportAfterPaint(scoringTap, recordPoint, isPaused);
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
                hasScored={scoringTap?.side === side}
                isClosed={isClosed}
                isPaused={isPaused}
                onCorrectTap={isFirstTap => setScoringTap(earlierTap => earlierTap ?? {side, isFirstTap})}
            />
        );
    }

    return (
        <DuelLayout renderOptions={renderOptions}>
            <DuelPrompt question={question} imageStyle={imageStyle} />
        </DuelLayout>
    );
}
