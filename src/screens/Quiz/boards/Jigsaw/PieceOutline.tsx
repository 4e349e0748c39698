import {createContext, type ReactElement, useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, HUES} from '../../../../styles/colors';
import {RADII} from '../../../../styles/metrics';
import type {ItemState} from '../Puzzle/itemState';

type OutlineState = ItemState | 'dragged';

/** At `trayScale`. Only the colour depends on the state, so that a tap needs no layout pass. */
const OUTLINE_WIDTH = 3.5;
const OUTLINE_COLORS: Record<OutlineState, string> = {
    idle: COLORS.border,
    selected: HUES.blue.fill,
    wrong: HUES.blue.fill,
    dragged: COLORS.surface,
    correct: 'transparent',
    revealed: 'transparent',
};

/** Recolours an outline without rendering the animated views around it. */
export const OutlineStateContext = createContext<OutlineState>('idle');

export function PieceOutline({trayScale}: {trayScale: number}): ReactElement {
    const state = useContext(OutlineStateContext);
    const border = {borderWidth: OUTLINE_WIDTH / trayScale, borderColor: OUTLINE_COLORS[state]};

    return <View style={[StyleSheet.absoluteFill, styles.outline, border]} />;
}

const styles = StyleSheet.create({
    outline: {borderRadius: RADII.card},
});
