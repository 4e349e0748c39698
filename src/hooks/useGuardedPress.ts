import {useNavigator} from '../navigation/useNavigator';
import {useStableHandler} from './useStableHandler';

/**
 * Ignores a press during a screen transition. A double tap then neither opens a screen twice nor lands on a control
 * of the screen that its first tap opened.
 */
export function useGuardedPress(onPress: () => void): () => void {
    const {isTransitioning} = useNavigator();

    return useStableHandler(() => {
        if (!isTransitioning()) {
            onPress();
        }
    });
}
