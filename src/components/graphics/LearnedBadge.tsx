import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {COLORS, HUES} from '../../styles/colors';

const ROUNDED_STROKE = {strokeLinecap: 'round', strokeLinejoin: 'round'} as const;

/** A medal with two ribbons and a check mark. */
export function LearnedBadge({size}: {size: number}): ReactElement {
    return (
        <Svg width={size} height={size} viewBox="0 0 48 48">
            <Path
                d="M16 29L10 42L16 41L20 46L24 35L28 46L32 41L38 42L32 29Z"
                fill={HUES.red.fill}
                stroke={HUES.red.fill}
                strokeWidth={2}
                {...ROUNDED_STROKE}
            />
            <Circle cx={24} cy={21} r={17} fill={HUES.yellow.edge} />
            <Circle cx={24} cy={19} r={14.5} fill={HUES.green.fill} stroke={HUES.yellow.fill} strokeWidth={5} />
            <Path
                d="M18 19.5L22.5 24L30 15"
                fill="none"
                stroke={COLORS.surface}
                strokeWidth={3.5}
                {...ROUNDED_STROKE}
            />
        </Svg>
    );
}
