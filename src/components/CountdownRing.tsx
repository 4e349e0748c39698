import {useEffect, useRef, type ReactElement, type ReactNode, type Ref} from 'react';
import {Animated, Easing, StyleSheet, useAnimatedValue, View} from 'react-native';
import Svg, {Circle, G} from 'react-native-svg';
import {HUES, type Hue} from '../styles/colors';

const STROKE_WIDTH = 7;
const RADIUS = 50 - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = {cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH};

type ArcProps = {stroke: string; strokeDashoffset: number; ref?: Ref<Circle>};

/** Drops the `collapsable` prop that Animated adds, which is not an SVG attribute. */
function Arc({stroke, strokeDashoffset, ref}: ArcProps): ReactElement {
    return (
        <Circle
            {...RING}
            ref={ref}
            stroke={stroke}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeDashoffset={strokeDashoffset}
        />
    );
}

const AnimatedArc = Animated.createAnimatedComponent(Arc);

type Props = {size: number; hue: Hue; durationMs: number; isPaused: boolean; children?: ReactNode};

/** A ring around its children that is full on mount and empty after `durationMs` of time not paused. */
export function CountdownRing({size, hue, durationMs, isPaused, children}: Props): ReactElement {
    const progress = useAnimatedValue(0);
    const pausedProgressRef = useRef(0);
    const dashOffset = progress.interpolate({inputRange: [0, 1], outputRange: [0, CIRCUMFERENCE]});

    useEffect(() => {
        if (isPaused) {
            return undefined;
        }
        const duration = durationMs * (1 - pausedProgressRef.current);
        Animated.timing(progress, {toValue: 1, duration, easing: Easing.linear, useNativeDriver: false}).start();
        return () =>
            progress.stopAnimation(value => {
                pausedProgressRef.current = value;
            });
    }, [progress, durationMs, isPaused]);

    return (
        <View style={[styles.frame, {width: size, height: size}]}>
            <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
                <Circle {...RING} stroke={HUES[hue].border} />
                <G transform="rotate(-90 50 50)">
                    <AnimatedArc stroke={HUES[hue].fill} strokeDashoffset={dashOffset} />
                </G>
            </Svg>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {alignItems: 'center', justifyContent: 'center'},
});
