import type {ReactElement} from 'react';
import {Circle, G, Rect} from 'react-native-svg';
import {SCENERY_COLORS} from '../../styles/colors';

type Props = {x: number; y: number; scale: number; fruitColor: string; foliageColor?: string};

/** An element for an `Svg`, about 70 units high at scale 1, with the foot of its trunk at `x` and `y`. */
export function Tree({x, y, scale, fruitColor, foliageColor = SCENERY_COLORS.foliage}: Props): ReactElement {
    return (
        <G transform={`translate(${x} ${y}) scale(${scale})`}>
            <Rect x={-5} y={-26} width={10} height={26} rx={4} fill={SCENERY_COLORS.trunk} />
            <G fill={foliageColor}>
                <Circle cx={0} cy={-46} r={25} />
                <Circle cx={-19} cy={-36} r={16} />
                <Circle cx={19} cy={-36} r={16} />
            </G>
            <G fill={fruitColor}>
                <Circle cx={-11} cy={-51} r={4} />
                <Circle cx={11} cy={-55} r={4} />
                <Circle cx={-7} cy={-32} r={4} />
                <Circle cx={18} cy={-35} r={4} />
            </G>
        </G>
    );
}
