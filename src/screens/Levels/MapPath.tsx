import type {ReactElement} from 'react';
import {G, Path} from 'react-native-svg';
import {HUES} from '../../styles/colors';
import {EDGE_HEIGHT} from '../../styles/metrics';
import type {MapLayout, Waypoint} from './mapLayout';
import type {MapPalette} from './mapPalettes';

function getCurveCommand(start: Waypoint, end: Waypoint): string {
    const startControl = `${start.x + start.tangent.x} ${start.y + start.tangent.y}`;
    const endControl = `${end.x - end.tangent.x} ${end.y - end.tangent.y}`;
    return `C${startControl} ${endControl} ${end.x} ${end.y}`;
}

type Props = {layout: MapLayout; palette: MapPalette; currentWaypointIndex: number};

/** An element for an `Svg`: the path through the waypoints, dotted up to the current one. */
export function MapPath({layout, palette, currentWaypointIndex}: Props): ReactElement {
    const {height, nodeSize, waypoints} = layout;
    const [{x, y, tangent}, ...laterWaypoints] = waypoints;
    const entrance = `M${x / 3} ${height + nodeSize}Q${x - tangent.x} ${y - tangent.y} ${x} ${y}`;
    const curveCommands = laterWaypoints.map((end, startIndex) => getCurveCommand(waypoints[startIndex], end));
    const fullPath = entrance + curveCommands.join('');
    const completedPath = entrance + curveCommands.slice(0, currentWaypointIndex).join('');

    return (
        <G fill="none" strokeLinecap="round" strokeWidth={nodeSize * 0.56}>
            <Path d={fullPath} stroke={palette.pathEdge} transform={`translate(0 ${EDGE_HEIGHT})`} />
            <Path d={fullPath} stroke={palette.path} />
            <Path
                d={completedPath}
                stroke={HUES.yellow.edge}
                strokeWidth={nodeSize * 0.1}
                strokeDasharray={[1, nodeSize * 0.22]}
            />
        </G>
    );
}
