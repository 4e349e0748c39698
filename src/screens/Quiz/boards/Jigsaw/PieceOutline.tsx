import {createContext, type ReactElement, useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLORS, HUES} from '../../../../styles/colors';
import {RADII} from '../../../../styles/metrics';
import type {ItemState} from '../Puzzle/itemState';

type OutlineState = ItemState | 'dragged';

/** A tap changes only the colour, so that it needs no layout pass. */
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
    const pieceScale = state === 'dragged' ? 1 : trayScale;
    const border = {borderWidth: OUTLINE_WIDTH / pieceScale, borderColor: OUTLINE_COLORS[state]};

    return <View testID="outline" style={[StyleSheet.absoluteFill, styles.outline, border]} />;
}

const styles = StyleSheet.create({
    outline: {borderRadius: RADII.card},
});
