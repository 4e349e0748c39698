import {createContext, useContext, useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SIZE_CLASS_SCALES, SPACING, type Size} from '../styles/metrics';
import {useLayoutSize} from './useLayoutSize';

const COMPACT_MAX_LONG_SIDE = 700;
const TABLET_MIN_SHORT_SIDE = 600;
const GAPS = {compact: SPACING.small, regular: SPACING.medium, tablet: SPACING.screen};

type SizeClass = keyof typeof SIZE_CLASS_SCALES;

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

function getScreenSize(size: Size, sizeClass: SizeClass): ScreenSize {
    return {
        ...size,
        sizeClass,
        isLandscape: size.width > size.height,
        scale: SIZE_CLASS_SCALES[sizeClass],
        gap: GAPS[sizeClass],
    };
}

const ScreenSizeContext = createContext(getScreenSize({width: 0, height: 0}, 'compact'));

/** Measures the screen itself, which is smaller than the window above a tab bar. */
export function ScreenSizeProvider({children}: {children: ReactNode}): ReactElement {
    const windowSize = useWindowDimensions();
    const [measuredSize, handleLayout] = useLayoutSize();
    // Android's keyboard shrinks the screen, so the size class uses the largest height measured at this width.
    const [fullSize, setFullSize] = useState<Size | null>(null);
    if (measuredSize && (measuredSize.width !== fullSize?.width || measuredSize.height > fullSize.height)) {
        setFullSize(measuredSize);
    }

    const {width, height} = measuredSize ?? windowSize;
    const sizeClass = getSizeClass(fullSize ?? windowSize);
    const screenSize = useMemo(() => getScreenSize({width, height}, sizeClass), [width, height, sizeClass]);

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
