import type {ReactElement} from 'react';
import {NextImagesPreloader} from '../../../components/play/NextImagesPreloader';
import {PauseMenu} from '../../../components/play/PauseMenu';
import {PlayHeader} from '../../../components/play/PlayHeader';
import {Screen} from '../../../components/Screen';
import {useSessionLifecycle} from '../../../hooks/useSessionLifecycle';
import {useAppSelector} from '../../../store/hooks';
import {selectLiveSession, selectSessionId} from '../../../store/sessionSelectors';
import {QuestionView} from './QuestionView';

export function QuizPlayScreen(): ReactElement {
    const {isPaused} = useSessionLifecycle('Quiz/Result');
    const sessionId = useAppSelector(selectSessionId);
    const questionIndex = useAppSelector(state => selectLiveSession(state).questionIndex);

    return (
        <Screen backdrop={<NextImagesPreloader />} dialog={isPaused && <PauseMenu />}>
            <PlayHeader />
            <QuestionView key={`${sessionId}/${questionIndex}`} isPaused={isPaused} />
        </Screen>
    );
}
