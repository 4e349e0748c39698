import {useImperativeHandle, useState, type ReactElement, type Ref} from 'react';
import {Circle} from 'react-native-svg';
import {HUES} from '../../../../styles/colors';
import type {Point} from '../../../../styles/metrics';
import {Curve, Dot, LineLayer} from './lineShapes';

const HALO_RADIUS = 24;

export type DragLineHandle = {
    /** Null hides the line. */
    setEnd: (end: Point | null) => void;
};

type Props = {start: Point; ref: Ref<DragLineHandle>};

/** The line under the finger. It holds its own end point, so a move renders nothing else. */
export function DragLine({start, ref}: Props): ReactElement | null {
    const [end, setEnd] = useState<Point | null>(null);

    useImperativeHandle(ref, () => ({setEnd}), []);

    return (
        end && (
            <LineLayer>
                <Circle cx={end.x} cy={end.y} r={HALO_RADIUS} fill={HUES.blue.fill} fillOpacity={0.2} />
                <Curve start={start} end={end} color={HUES.blue.fill} />
                <Dot center={start} color={HUES.blue.fill} />
            </LineLayer>
        )
    );
}
