import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';
import {COLORS} from '../../styles/colors';

const OUTLINE = 'M-24 14A11 11 0 0 1 -22 -8A17 17 0 0 1 10 -12A12 12 0 0 1 26 -5A9.5 9.5 0 0 1 26 14Z';

type Props = {x: number; y: number; scale: number};

/** An element for an `Svg`, about 70 units wide at scale 1 and centred on `x` and `y`. */
export function Cloud({x, y, scale}: Props): ReactElement {
    return <Path d={OUTLINE} fill={COLORS.surface} opacity={0.9} transform={`translate(${x} ${y}) scale(${scale})`} />;
}
