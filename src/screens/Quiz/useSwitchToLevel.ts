import type {LevelKey} from '../../entities/Level';
import {useNavigator} from '../../navigation/useNavigator';
import {useAppDispatch} from '../../store/hooks';
import {startSession} from '../../store/sessionThunks';

/** Returns a function that starts a level inside the play modal that is already open. */
export function useSwitchToLevel(): (level: LevelKey) => void {
    const dispatch = useAppDispatch();
    const navigator = useNavigator();

    return ({track, number}) => {
        dispatch(startSession({kind: 'level', track, number}));
        navigator.replaceStack({name: 'Quiz/Play'});
    };
}
