import {createContext, type ReactElement, type ReactNode, useContext, useMemo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {type Size, SPACING} from '../styles/metrics';
import {useLayoutSize} from './useLayoutSize';

const COMPACT_MAX_LONG_SIDE = 700;
const TABLET_MIN_SHORT_SIDE = 600;
const SCALES = {compact: 0.87, regular: 1, tablet: 1.3};
const GAPS = {compact: SPACING.small, regular: SPACING.medium, tablet: SPACING.screen};

type SizeClass = keyof typeof SCALES;

type ScreenSize = Size & {
    sizeClass: SizeClass;
    isLandscape: boolean;
    /** The factor for text, icon and control sizes in this size class. */
    scale: number;
    /** The space between neighbouring controls. */
    gap: number;
};

function getSizeClass({width, height}: Size): SizeClass {
    if (Math.min(width, height) >= TABLET_MIN_SHORT_SIDE) {
        return 'tablet';
    }
    return Math.max(width, height) <= COMPACT_MAX_LONG_SIDE ? 'compact' : 'regular';
}

function getScreenSize(size: Size): ScreenSize {
    const sizeClass = getSizeClass(size);
    return {...size, sizeClass, isLandscape: size.width > size.height, scale: SCALES[sizeClass], gap: GAPS[sizeClass]};
}

const ScreenSizeContext = createContext(getScreenSize({width: 0, height: 0}));

/** Measures the screen itself, which is smaller than the window above a tab bar. */
export function ScreenSizeProvider({children}: {children: ReactNode}): ReactElement {
    const windowSize = useWindowDimensions();
    const [measuredSize, handleLayout] = useLayoutSize();
    const {width, height} = measuredSize ?? windowSize;
    const screenSize = useMemo(() => getScreenSize({width, height}), [width, height]);

    return (
        <View style={styles.root} onLayout={handleLayout}>
            <ScreenSizeContext value={screenSize}>{children}</ScreenSizeContext>
        </View>
    );
}

export function useScreenSize(): ScreenSize {
    return useContext(ScreenSizeContext);
}

const styles = StyleSheet.create({
    root: {flex: 1},
});
