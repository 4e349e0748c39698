import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../styles/metrics';
import {useScreenSize} from './useScreenSize';

const HORIZONTAL_PADDINGS = {compact: SPACING.medium, regular: SPACING.screen, tablet: 32};
const VERTICAL_PADDINGS = {compact: SPACING.small, regular: SPACING.large, tablet: 28};

type Padding = {paddingTop: number; paddingRight: number; paddingBottom: number; paddingLeft: number};

/** The padding that keeps content inside the safe area and off the screen's edges. */
export function useScreenPadding(): Padding {
    const insets = useSafeAreaInsets();
    const {sizeClass} = useScreenSize();

    return {
        paddingTop: Math.max(insets.top + SPACING.small, VERTICAL_PADDINGS[sizeClass]),
        paddingRight: Math.max(insets.right, HORIZONTAL_PADDINGS[sizeClass]),
        paddingBottom: Math.max(insets.bottom, VERTICAL_PADDINGS[sizeClass]),
        paddingLeft: Math.max(insets.left, HORIZONTAL_PADDINGS[sizeClass]),
    };
}
