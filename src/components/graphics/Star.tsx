import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import {COLORS, HUES} from '../../styles/colors';

const OUTLINE = 'M24 5L29.6 16.3L42 18.2L33 26.9L35.2 39.3L24 33.5L12.8 39.3L15 26.9L6 18.2L18.4 16.3Z';
const EMPTY_COLORS = {fill: '#EFE3CF', edge: '#DCCBB0'};
const ROUNDED_CORNERS = {strokeWidth: 6, strokeLinejoin: 'round'} as const;

type Props = {size: number; isEarned: boolean};

export function Star({size, isEarned}: Props): ReactElement {
    const {fill, edge} = isEarned ? HUES.yellow : EMPTY_COLORS;

    return (
        <Svg width={size} height={size} viewBox="0 0 48 48">
            <Path d={OUTLINE} fill={edge} stroke={edge} transform="translate(0 3)" {...ROUNDED_CORNERS} />
            <Path d={OUTLINE} fill={fill} stroke={fill} {...ROUNDED_CORNERS} />
            {isEarned && (
                <Path
                    d="M14 20L20 18.5"
                    stroke={COLORS.surface}
                    strokeOpacity={0.7}
                    strokeWidth={3}
                    strokeLinecap="round"
                />
            )}
        </Svg>
    );
}
