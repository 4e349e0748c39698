import {type ReactElement, useId} from 'react';
import {Circle, Defs, G, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {Cloud} from '../../components/graphics/Cloud';
import type {Track} from '../../entities/Level';
import {COLORS, HUES} from '../../styles/colors';
import {MAP_PALETTES} from './mapPalettes';

const CRESCENT = 'M2 -18A18 18 0 1 0 17 6A14.5 14.5 0 0 1 2 -18Z';
const STAR = 'M0 -5Q1 -1 5 0Q1 1 0 5Q-1 1 -5 0Q-1 -1 0 -5Z';

/** `x` and `y` are fractions of the sky's size. */
const STARS = [
    {x: 0.04, y: 0.8, scale: 0.8},
    {x: 0.27, y: 0.14, scale: 0.7},
    {x: 0.4, y: 0.76, scale: 1.1},
    {x: 0.54, y: 0.84, scale: 0.7},
    {x: 0.62, y: 0.17, scale: 1},
    {x: 0.68, y: 0.74, scale: 0.9},
    {x: 0.96, y: 0.78, scale: 0.8},
];

type Props = {track: Track; width: number; horizonY: number; scale: number};

/** An element for an `Svg`: a day sky for the Image track and an evening sky for the Voice track. */
export function MapSky({track, width, horizonY, scale}: Props): ReactElement {
    const gradientId = useId();
    const {skyTop, skyBottom} = MAP_PALETTES[track];

    return (
        <>
            <Defs>
                <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
                    <Stop offset={0.2} stopColor={skyTop} />
                    <Stop offset={0.9} stopColor={skyBottom} />
                </LinearGradient>
            </Defs>
            <Rect width={width} height={horizonY * 1.4} fill={`url(#${gradientId})`} />
            {track === 'image' ? (
                <>
                    <G fill={HUES.yellow.fill} transform={`translate(${width * 0.84} ${horizonY}) scale(${scale})`}>
                        <Circle r={42} opacity={0.25} />
                        <Circle r={30} />
                    </G>
                    <Cloud x={width * 0.56} y={horizonY * 0.82} scale={0.75 * scale} />
                    <Cloud x={width * 0.02} y={horizonY * 0.84} scale={0.9 * scale} />
                </>
            ) : (
                <>
                    <Path
                        d={CRESCENT}
                        fill={HUES.yellow.tint}
                        transform={`translate(${width * 0.84} ${horizonY * 0.84}) scale(${scale})`}
                    />
                    {STARS.map(star => (
                        <Path
                            key={star.x}
                            d={STAR}
                            fill={COLORS.surface}
                            transform={`translate(${star.x * width} ${star.y * horizonY}) scale(${star.scale * scale})`}
                        />
                    ))}
                </>
            )}
        </>
    );
}
