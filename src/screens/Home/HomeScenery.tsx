import type {ReactElement} from 'react';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {Cloud} from '../../components/graphics/Cloud';
import {Tree} from '../../components/graphics/Tree';
import {useScreenSize} from '../../hooks/useScreenSize';
import {COLORS, HUES, SCENERY_COLORS} from '../../styles/colors';

/** How far the grass reaches below `groundY`, behind the Continue Level button. */
const GRASS_OVERLAP = 56;

type Props = {
    /** The distance from the top of the screen to the toys' feet. */
    groundY: number;
};

export function HomeScenery({groundY}: Props): ReactElement {
    const {width, scale} = useScreenSize();
    const height = groundY + GRASS_OVERLAP * scale;
    const detailScale = height / 420;
    const percentTransform = `scale(${width / 100} ${height / 100})`;

    return (
        <Svg width={width} height={height}>
            <Defs>
                <LinearGradient id="homeSky" x1={0} y1={0} x2={0} y2={1}>
                    <Stop offset={0} stopColor={SCENERY_COLORS.skyTop} />
                    <Stop offset={1} stopColor={SCENERY_COLORS.skyBottom} />
                </LinearGradient>
            </Defs>
            <Rect width={width} height={height * 0.75} fill="url(#homeSky)" />
            <Cloud x={width * 0.55} y={height * 0.15} scale={0.8 * detailScale} />
            <Cloud x={width * 0.06} y={height * 0.42} scale={1.2 * detailScale} />
            <Cloud x={width * 0.89} y={height * 0.46} scale={1.05 * detailScale} />
            <Path d="M0 66Q20 53 45 60T100 58V90H0Z" fill={SCENERY_COLORS.farHill} transform={percentTransform} />
            <Tree x={width * 0.07} y={height * 0.63} scale={0.7 * detailScale} fruitColor={HUES.red.fill} />
            <Tree x={width * 0.93} y={height * 0.63} scale={0.65 * detailScale} fruitColor={HUES.yellow.fill} />
            <Path d="M0 77Q25 67 55 73T100 70V99H0Z" fill={SCENERY_COLORS.nearHill} transform={percentTransform} />
            <Path d="M0 98Q50 88 100 98V101H0Z" fill={COLORS.background} transform={percentTransform} />
        </Svg>
    );
}
