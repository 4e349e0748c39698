import {getMode} from '../data/modes';
import type {SessionConfig} from '../entities/SessionConfig';
import {useNavigator} from '../navigation/useNavigator';
import {useAppDispatch} from '../store/hooks';
import {startSession} from '../store/sessionThunks';

/** Returns a function that starts a solo or 1:1 session and opens its play screen. */
export function useStartSession(): (config: SessionConfig) => void {
    const dispatch = useAppDispatch();
    const navigator = useNavigator();

    return config => {
        const isDuel = config.kind === 'mode' && getMode(config.modeId).kind === 'multiplayer';
        dispatch(startSession(config));
        navigator.showModal({name: isDuel ? 'Duel/Play' : 'Quiz/Play'});
    };
}
