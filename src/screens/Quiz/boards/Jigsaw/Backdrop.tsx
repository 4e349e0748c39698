import {type ReactElement, useId} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Circle, Defs, G, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {COLORS, HUES, SCENERY_COLORS} from '../../../../styles/colors';

export const BACKDROP_SIZE = 120;

const RAINBOW_HUES = [HUES.red, HUES.yellow, HUES.green, HUES.purple];
const SUN_RAYS_PATH =
    'M18 3v2.5M18 30.5v2.5M3 18h2.5M30.5 18h2.5M7.4 7.4l1.8 1.8M26.8 26.8l1.8 1.8M7.4 28.6l1.8-1.8M26.8 9.2l1.8-1.8';
const CLOUD_PATH = 'M4 12a4 4 0 0 1 0.5-8a6 6 0 0 1 11-0.5a4.3 4.3 0 0 1 1.5 8.5z';
const PETALS_PATH = 'M-2-2a2.2 2.2 0 1 1 4 0a2.2 2.2 0 1 1 0 4a2.2 2.2 0 1 1-4 0a2.2 2.2 0 1 1 0-4z';
const FLOWERS = [
    {x: 10, y: 101, color: HUES.red.fill},
    {x: 22, y: 111, color: HUES.red.fill},
    {x: 110, y: 100, color: HUES.purple.fill},
    {x: 99, y: 111, color: COLORS.surface},
];

/** A landscape with a different detail in each ninth around the centre, so that no two pieces look alike. */
export function Backdrop({viewBox}: {viewBox: string}): ReactElement {
    const gradientId = useId();

    return (
        <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="none" style={StyleSheet.absoluteFill}>
            <Defs>
                <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
                    <Stop offset={0} stopColor={SCENERY_COLORS.skyTop} />
                    <Stop offset={0.7} stopColor={SCENERY_COLORS.skyBottom} />
                </LinearGradient>
            </Defs>
            <Rect width={BACKDROP_SIZE} height={BACKDROP_SIZE} fill={`url(#${gradientId})`} />
            <Circle cx={18} cy={18} r={9.5} fill={HUES.yellow.fill} />
            <Path d={SUN_RAYS_PATH} stroke={HUES.yellow.fill} strokeWidth={2} strokeLinecap="round" />
            {RAINBOW_HUES.map(({fill}, bandIndex) => (
                <Circle
                    key={fill}
                    cx={124}
                    cy={48}
                    r={41 - bandIndex * 3.5}
                    fill="none"
                    stroke={fill}
                    strokeOpacity={0.55}
                    strokeWidth={3.5}
                />
            ))}
            <Path d={CLOUD_PATH} fill={COLORS.surface} transform="translate(50 4)" />
            <Path d={CLOUD_PATH} fill={COLORS.surface} transform="translate(98 44)" />
            <Path d="M0 72q30-8 60 2t60-6v52h-120z" fill={SCENERY_COLORS.farHill} />
            <Path d="M0 92q35-12 70-2t50-4v34h-120z" fill={SCENERY_COLORS.nearHill} />
            <Path d="M40 120q18-14 15-33l10 1.7q12 14 11 31.3z" fill={SCENERY_COLORS.path} />
            <Rect x={8.5} y={60} width={3} height={13} rx={1} fill={SCENERY_COLORS.trunk} />
            <Circle cx={10} cy={56} r={7.5} fill={SCENERY_COLORS.foliage} />
            {FLOWERS.map(({x, y, color}) => (
                <G key={x} transform={`translate(${x} ${y})`}>
                    <Path d={PETALS_PATH} fill={color} />
                    <Circle r={1.8} fill={HUES.yellow.fill} />
                </G>
            ))}
        </Svg>
    );
}
