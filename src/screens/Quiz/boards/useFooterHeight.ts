import {useScreenSize} from '../../../hooks/useScreenSize';

const FOOTER_HEIGHTS = {compact: 52, regular: 68, tablet: 100};

/** The height of the strip at the bottom of a play screen that the feedback banner covers. */
export function useFooterHeight(): number {
    return FOOTER_HEIGHTS[useScreenSize().sizeClass];
}
