import {useEffect} from 'react';
import {useNavigator} from '../navigation/useNavigator';
import {useServices} from '../services/useServices';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectLiveSession} from '../store/sessionSelectors';
import {pauseSession, resumeSession} from '../store/sessionThunks';

type ResultRouteName = 'Quiz/Result' | 'Duel/Result' | 'QuizMaster/Result';

/**
 * What every play screen shares: it pauses on Back and in the background, stops speech on a pause, and opens
 * `resultRouteName` when the session finishes. `isPaused` stays true while the screen closes after Quit.
 */
export function useSessionLifecycle(resultRouteName: ResultRouteName): {isPaused: boolean} {
    const dispatch = useAppDispatch();
    const navigator = useNavigator();
    const {appLifecycle, narrator} = useServices();
    const status = useAppSelector(state => selectLiveSession(state).session.status);

    useEffect(
        () =>
            appLifecycle.addListener(lifecycleState => {
                if (lifecycleState === 'background') {
                    dispatch(pauseSession());
                }
            }),
        [appLifecycle, dispatch],
    );

    useEffect(
        () => navigator.addListener({onBack: () => dispatch(status === 'paused' ? resumeSession() : pauseSession())}),
        [navigator, dispatch, status],
    );

    useEffect(() => {
        if (status === 'paused') {
            narrator.stopSpeaking();
        } else if (status === 'finished') {
            navigator.replaceStack({name: resultRouteName});
        }
    }, [status, narrator, navigator, resultRouteName]);

    return {isPaused: status === 'paused' || status === 'abandoned'};
}
