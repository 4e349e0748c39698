import {MAX_CONTENT_WIDTH} from '../styles/metrics';
import {useScreenPadding} from './useScreenPadding';
import {useScreenSize} from './useScreenSize';

/** The width of the content of a Screen with the same `isFullWidth`. */
export function useContentWidth({isFullWidth = false} = {}): number {
    const {paddingLeft, paddingRight} = useScreenPadding();
    const paddedWidth = useScreenSize().width - paddingLeft - paddingRight;
    return isFullWidth ? paddedWidth : Math.min(paddedWidth, MAX_CONTENT_WIDTH);
}
