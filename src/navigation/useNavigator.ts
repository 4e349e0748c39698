import {createContext, useContext} from 'react';
import type {Navigator} from './Navigator';
import type {TransitionTracker} from './TransitionTracker';

type ScreenNavigator = Navigator & Pick<TransitionTracker, 'isTransitioning'>;

export const NavigatorContext = createContext<ScreenNavigator | null>(null);

export function useNavigator(): ScreenNavigator {
    const navigator = useContext(NavigatorContext);
    if (!navigator) {
        throw new Error('useNavigator was called outside NavigatorContext');
    }
    return navigator;
}
