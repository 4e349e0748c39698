import {type ReactElement, useState} from 'react';
import {NextImagesPreloader} from '../../components/play/NextImagesPreloader';
import {PauseMenu} from '../../components/play/PauseMenu';
import {Screen} from '../../components/Screen';
import {useSessionLifecycle} from '../../hooks/useSessionLifecycle';
import {useAppSelector} from '../../store/hooks';
import {selectLiveSession, selectSessionId} from '../../store/sessionSelectors';
import {DuelCountdown} from './DuelCountdown';
import {DuelQuestionView} from './DuelQuestionView';

export function DuelPlayScreen(): ReactElement {
    const {isPaused} = useSessionLifecycle('Duel/Result');
    const sessionId = useAppSelector(selectSessionId);
    const questionIndex = useAppSelector(state => selectLiveSession(state).questionIndex);
    const [startedSessionId, setStartedSessionId] = useState<string | null>(null);

    return (
        <Screen isFullWidth backdrop={<NextImagesPreloader />} dialog={isPaused && <PauseMenu />}>
            {startedSessionId === sessionId ? (
                <DuelQuestionView key={questionIndex} isPaused={isPaused} />
            ) : (
                <DuelCountdown key={sessionId} isPaused={isPaused} onFinish={() => setStartedSessionId(sessionId)} />
            )}
        </Screen>
    );
}
