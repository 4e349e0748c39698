import {useNavigator} from '../navigation/useNavigator';
import type {AppThunk} from '../store/createStore';
import {useAppDispatch} from '../store/hooks';

type PlayRouteName = 'Quiz/Play' | 'Duel/Play' | 'QuizMaster/Play';

/** Returns a function that starts a session with `startThunk`, inside the play modal that is already open. */
export function useSwitchSession(playRouteName: PlayRouteName): (startThunk: AppThunk) => void {
    const dispatch = useAppDispatch();
    const navigator = useNavigator();

    return startThunk => {
        dispatch(startThunk);
        navigator.replaceStack({name: playRouteName});
    };
}
