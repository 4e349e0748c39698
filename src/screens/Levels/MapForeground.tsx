import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {TrackBadge} from '../../components/graphics/TrackBadge';
import {Mascot} from '../../components/Mascot';
import {PopIn} from '../../components/motion/PopIn';
import {PulsingHalo} from '../../components/motion/PulsingHalo';
import {Reaction} from '../../components/motion/Reaction';
import type {Track} from '../../entities/Level';
import type {LevelProgress} from '../../entities/LevelProgress';
import {LevelNode} from './LevelNode';
import type {MapLayout} from './mapLayout';
import {MapMarker} from './MapMarker';
import {HALO_COLOR} from './mapPalettes';

type Props = {track: Track; records: LevelProgress[]; layout: MapLayout; currentWaypointIndex: number};

/** What stands on the scenery: the mascot, the level nodes and the track's badge. */
export function MapForeground({track, records, layout, currentWaypointIndex}: Props): ReactElement {
    const {nodeSize, waypoints} = layout;
    const markerSize = nodeSize * 2;
    const isTrackComplete = currentWaypointIndex === records.length;
    const {x, y, mascotOffset} = waypoints[currentWaypointIndex];
    const mascotCenter = {x: x + mascotOffset.x * nodeSize, y: y + mascotOffset.y * nodeSize};

    return (
        <>
            {records.map((record, levelIndex) => (
                <MapMarker key={record.number} center={waypoints[levelIndex]} size={markerSize}>
                    <LevelNode progress={record} size={nodeSize} isCurrent={levelIndex === currentWaypointIndex} />
                </MapMarker>
            ))}
            <MapMarker center={waypoints[records.length]} size={markerSize}>
                {isTrackComplete && <PulsingHalo size={nodeSize * 1.75} color={HALO_COLOR} />}
                <Reaction outcome={isTrackComplete ? 'correct' : null}>
                    <TrackBadge track={track} size={nodeSize * 1.45} isEarned={isTrackComplete} />
                </Reaction>
            </MapMarker>
            <MapMarker center={mascotCenter} size={markerSize}>
                <PopIn key={currentWaypointIndex} initialScale={0.3} style={styles.mascot}>
                    <Mascot size={nodeSize * 1.25} />
                </PopIn>
            </MapMarker>
        </>
    );
}

const styles = StyleSheet.create({
    mascot: {pointerEvents: 'none'},
});
