import {useEffect, useState} from 'react';
import {useNavigator} from '../navigation/useNavigator';

/** False while another screen covers this one. */
export function useIsScreenVisible(): boolean {
    const navigator = useNavigator();
    const [isVisible, setIsVisible] = useState(true);

    useEffect(
        () => navigator.addListener({onAppear: () => setIsVisible(true), onDisappear: () => setIsVisible(false)}),
        [navigator],
    );

    return isVisible;
}
