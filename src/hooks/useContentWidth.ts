import {useScreenPadding} from './useScreenPadding';
import {useScreenSize} from './useScreenSize';

/** The screen's width inside its padding. */
export function useContentWidth(): number {
    const {paddingLeft, paddingRight} = useScreenPadding();
    return useScreenSize().width - paddingLeft - paddingRight;
}
