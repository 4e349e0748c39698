import type {ReactElement} from 'react';
import Svg, {G, Path} from 'react-native-svg';
import type {Track} from '../../entities/Level';
import {useScreenPadding} from '../../hooks/useScreenPadding';
import {useScreenSize} from '../../hooks/useScreenSize';
import {MapDecorations} from './MapDecorations';
import type {MapLayout} from './mapLayout';
import {MAP_PALETTES} from './mapPalettes';
import {MapPath} from './MapPath';
import {MapSky} from './MapSky';

/** The node size at which the artwork has scale 1. */
const BASE_NODE_SIZE = 66;

type Props = {track: Track; layout: MapLayout; currentWaypointIndex: number};

/** The edge-to-edge landscape behind a map that is centred at the bottom of the screen's content. */
export function MapScenery({track, layout, currentWaypointIndex}: Props): ReactElement {
    const {width, height} = useScreenSize();
    const {paddingBottom} = useScreenPadding();
    const palette = MAP_PALETTES[track];
    const scale = layout.nodeSize / BASE_NODE_SIZE;
    const mapLeft = (width - layout.width) / 2;
    const mapTop = height - paddingBottom - layout.height;
    const horizonY = mapTop + layout.height * 0.1;

    return (
        <Svg width={width} height={height}>
            <MapSky track={track} width={width} horizonY={horizonY} scale={scale} />
            <G transform={`translate(0 ${horizonY}) scale(${width / 100} ${(height - horizonY) / 100})`}>
                <Path d="M0 2Q22 -5 52 0T100 0V101H0Z" fill={palette.farHill} />
                <Path d="M0 30Q30 31 55 25T100 24V101H0Z" fill={palette.middleHill} />
                <Path d="M0 60Q25 54 55 62T100 64V101H0Z" fill={palette.nearHill} />
            </G>
            <G transform={`translate(${mapLeft} ${mapTop})`}>
                <MapPath layout={layout} palette={palette} currentWaypointIndex={currentWaypointIndex} />
                <MapDecorations mapSize={layout} palette={palette} scale={scale} />
            </G>
        </Svg>
    );
}
