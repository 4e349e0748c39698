import {useImperativeHandle, useState, type ReactElement, type Ref} from 'react';
import {Animated, StyleSheet, useAnimatedValue, View} from 'react-native';
import {useScreenSize} from '../../../../hooks/useScreenSize';
import {useTimedValue} from '../../../../hooks/useTimedValue';
import {HUES} from '../../../../styles/colors';
import {getCenteredStyle} from '../../../../styles/getCenteredStyle';
import {RADII, type Point} from '../../../../styles/metrics';
import {LINE_WIDTH} from './lineShapes';

const HALO_SIZE = 48;
/** The bar's layout width, which `scaleX` stretches to the line's length. */
const BAR_LENGTH = 100;
const FADE_DURATION_MS = 50;

export type DragLineHandle = {
    /** Null hides the line. */
    setEnd: (end: Point | null) => void;
};

type Props = {start: Point; ref: Ref<DragLineHandle>};

/** The line under the finger, made of transformed views: Android reallocates an SVG's bitmap on every change. */
export function DragLine({start, ref}: Props): ReactElement | null {
    const lineWidth = LINE_WIDTH * useScreenSize().scale;
    const [isVisible, setIsVisible] = useState(false);
    const length = useAnimatedValue(0);
    const angle = useAnimatedValue(0);
    // Sharing a style with `opacity` moves `length` and `angle` to the native driver, where `setValue` bypasses React.
    const opacity = useTimedValue(isVisible ? 1 : 0, {durationMs: FADE_DURATION_MS});

    useImperativeHandle(ref, () => ({
        setEnd(end) {
            setIsVisible(end !== null);
            if (end) {
                length.setValue(Math.hypot(end.x - start.x, end.y - start.y));
                angle.setValue(Math.atan2(end.y - start.y, end.x - start.x));
            }
        },
    }));

    if (!isVisible) {
        return null;
    }

    const rotate = angle.interpolate({inputRange: [-Math.PI, Math.PI], outputRange: ['-180deg', '180deg']});
    const scaleX = length.interpolate({inputRange: [0, BAR_LENGTH], outputRange: [0, 1]});
    const barMotion = {opacity, transform: [{rotate}, {scaleX}, {translateX: BAR_LENGTH / 2}]};
    const haloMotion = {opacity, transform: [{rotate}, {translateX: length}]};

    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
            <Animated.View style={[getCenteredStyle(start, BAR_LENGTH, lineWidth), styles.bar, barMotion]} />
            <Animated.View style={[getCenteredStyle(start, HALO_SIZE), styles.halo, haloMotion]}>
                <View style={[styles.dot, {width: lineWidth * 2, height: lineWidth * 2}]} />
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    layer: {zIndex: 1, pointerEvents: 'none'},
    bar: {backgroundColor: HUES.blue.fill},
    halo: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.round,
        backgroundColor: `${HUES.blue.fill}33`,
    },
    dot: {borderRadius: RADII.round, backgroundColor: HUES.blue.fill},
});
