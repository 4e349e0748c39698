import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useScreenSize} from '../../../../hooks/useScreenSize';
import {COLORS} from '../../../../styles/colors';
import type {Point} from '../../../../styles/metrics';

export const LINE_WIDTH = 7;
const DOT_RADIUS = 9;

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

export function Dot({center, color}: {center: Point; color: string}): ReactElement {
    const {scale} = useScreenSize();

    return (
        <Circle
            cx={center.x}
            cy={center.y}
            r={DOT_RADIUS * scale}
            fill={color}
            stroke={COLORS.surface}
            strokeWidth={3}
        />
    );
}

const styles = StyleSheet.create({
    layer: {zIndex: 1, pointerEvents: 'none'},
});
