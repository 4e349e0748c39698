import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Point} from '../../styles/metrics';

type Props = {center: Point; size: number; children: ReactNode};

/** Centres its children on a point of the map. `size` must cover them: Android ignores touches outside a parent. */
export function MapMarker({center, size, children}: Props): ReactElement {
    const frame = {left: center.x - size / 2, top: center.y - size / 2, width: size, height: size};
    return <View style={[styles.marker, frame]}>{children}</View>;
}

const styles = StyleSheet.create({
    marker: {position: 'absolute', alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none'},
});
