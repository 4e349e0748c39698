import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useScreenSize} from '../../../../hooks/useScreenSize';
import {COLORS} from '../../../../styles/colors';
import {getCenteredStyle} from '../../../../styles/getCenteredStyle';
import {type Point, RADII} from '../../../../styles/metrics';

export const LINE_WIDTH = 7;
const DOT_SIZE = 21;

/** An SVG canvas over all the cards, which takes no touches. */
export function LineLayer({children}: {children: ReactNode}): ReactElement {
    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
            <Svg width="100%" height="100%">
                {children}
            </Svg>
        </View>
    );
}

/** An S-curve that is horizontal at both ends. */
export function Curve({start, end, color}: {start: Point; end: Point; color: string}): ReactElement {
    const {scale} = useScreenSize();
    const middleX = (start.x + end.x) / 2;
    const path = `M${start.x} ${start.y}C${middleX} ${start.y} ${middleX} ${end.y} ${end.x} ${end.y}`;

    return (
        <Path
            testID="line"
            d={path}
            fill="none"
            stroke={color}
            strokeWidth={LINE_WIDTH * scale}
            strokeLinecap="round"
        />
    );
}

/** A plain view: on Android, recolouring an SVG element redraws the whole canvas. */
export function Dot({center, color}: {center: Point; color: string}): ReactElement {
    const size = DOT_SIZE * useScreenSize().scale;

    return <View style={[styles.layer, styles.dot, getCenteredStyle(center, size), {backgroundColor: color}]} />;
}

const styles = StyleSheet.create({
    dot: {borderWidth: 3, borderColor: COLORS.surface, borderRadius: RADII.round},
    layer: {zIndex: 1, pointerEvents: 'none'},
});
