import type {ReactElement} from 'react';
import {Circle, Ellipse, G, Path} from 'react-native-svg';
import {Tree} from '../../components/graphics/Tree';
import {COLORS, HUES} from '../../styles/colors';
import type {Point, Size} from '../../styles/metrics';
import type {MapPalette} from './mapPalettes';

// Positions are fractions of the map's size. Those outside 0 to 1 show on a tablet in landscape.
const TREES = [
    {x: 0.06, y: 0.315, scale: 0.95, fruitColor: HUES.red.fill},
    {x: 0.94, y: 0.51, scale: 1.05, fruitColor: HUES.yellow.fill},
    {x: 0.06, y: 0.735, scale: 1.1, fruitColor: HUES.purple.border},
    {x: -0.2, y: 0.55, scale: 1.2, fruitColor: HUES.yellow.fill},
    {x: 1.19, y: 0.32, scale: 1.1, fruitColor: HUES.red.fill},
    {x: 1.2, y: 0.82, scale: 1.2, fruitColor: HUES.red.fill},
];
const FLOWERS = [
    {x: 0.93, y: 0.17},
    {x: 0.27, y: 0.25},
    {x: 0.35, y: 0.29},
    {x: 0.71, y: 0.47},
    {x: 0.78, y: 0.52},
    {x: 0.41, y: 0.51},
    {x: 1, y: 0.63},
    {x: 0.25, y: 0.7},
    {x: 0.32, y: 0.73},
    {x: 0.01, y: 0.85},
    {x: 0.44, y: 0.99},
    {x: 0.52, y: 0.96},
];
const POND = {x: 0.84, y: 0.94};

const PETALS = 'M0 -3A3 3 0 1 1 2.9 -0.9A3 3 0 1 1 1.8 2.4A3 3 0 1 1 -1.8 2.4A3 3 0 1 1 -2.9 -0.9A3 3 0 1 1 0 -3Z';
const POND_OUTLINE = 'M-58 6C-60 -12 -34 -14 -18 -20C6 -30 56 -26 58 -2C60 20 24 26 -6 25C-32 24 -56 22 -58 6Z';
const RIPPLES = 'M-38 6q5 -5 10 0t10 0M-6 -9q5 -5 10 0t10 0';
const LILY_PAD = 'M26 8L38 4A13 7.5 0 1 0 39 10Z';

type Props = {mapSize: Size; palette: MapPalette; scale: number};

/** An element for an `Svg`: the pond, flowers and trees beside the path. */
export function MapDecorations({mapSize, palette, scale}: Props): ReactElement {
    function getTransform({x, y}: Point): string {
        return `translate(${x * mapSize.width} ${y * mapSize.height}) scale(${scale})`;
    }

    return (
        <>
            <G transform={getTransform(POND)}>
                <Path d={POND_OUTLINE} fill={palette.water} stroke={palette.farHill} strokeWidth={5} />
                <Path d={RIPPLES} fill="none" stroke={COLORS.surface} strokeWidth={2.5} strokeLinecap="round" />
                <Path d={LILY_PAD} fill={palette.foliage} />
                <Path d={PETALS} fill={HUES.red.border} transform="translate(21 3)" />
            </G>
            {FLOWERS.map(flower => (
                <G key={flower.y} transform={getTransform(flower)}>
                    <Path d={PETALS} fill={palette.flower} />
                    <Circle r={2.3} fill={HUES.yellow.fill} />
                </G>
            ))}
            {TREES.map(tree => (
                <G key={tree.y} transform={getTransform(tree)}>
                    <Ellipse rx={22} ry={5} fill={palette.foliage} opacity={0.35} />
                    <Tree x={0} y={0} scale={tree.scale} fruitColor={tree.fruitColor} foliageColor={palette.foliage} />
                </G>
            ))}
        </>
    );
}
