import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, HUES} from '../../../../styles/colors';
import {BORDER_WIDTH, RADII} from '../../../../styles/metrics';
import {getRectStyle, type Rect} from './geometry';

type Props = {rect: Rect; radius?: number; isHighlighted?: boolean; children?: ReactNode};

/** Marks the position that a card came from or will move to. */
export function EmptySlot({rect, radius = RADII.card, isHighlighted, children}: Props): ReactElement {
    return (
        <View
            aria-hidden
            style={[getRectStyle(rect), styles.slot, {borderRadius: radius}, isHighlighted && styles.highlighted]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    slot: {alignItems: 'center', justifyContent: 'center', backgroundColor: COLORS.emptySlot},
    highlighted: {borderWidth: BORDER_WIDTH, borderColor: HUES.blue.border, backgroundColor: COLORS.surface},
});
