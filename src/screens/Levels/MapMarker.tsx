import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {getCenteredStyle} from '../../styles/getCenteredStyle';
import type {Point} from '../../styles/metrics';

type Props = {center: Point; size: number; children: ReactNode};

/** Centres its children on a point of the map. */
export function MapMarker({center, size, children}: Props): ReactElement {
    return <View style={[styles.marker, getCenteredStyle(center, size)]}>{children}</View>;
}

const styles = StyleSheet.create({
    marker: {alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none'},
});
