import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {COLORS, type Hue, HUES} from '../styles/colors';
import {BORDER_WIDTH, EDGE_HEIGHT, RADII} from '../styles/metrics';

/** 'plain' and 'muted' ignore the hue. 'outlined' marks a selection or an outcome. */
type CardVariant = 'plain' | 'muted' | 'tint' | 'outlined' | 'solid';

export type CardAppearance = {
    variant?: CardVariant;
    hue?: Hue;
    radius?: number;
    /** Lays out the children. */
    faceStyle?: StyleProp<ViewStyle>;
};

type Props = CardAppearance & {isPressed?: boolean; style?: StyleProp<ViewStyle>; children?: ReactNode};

function getCardColors(variant: CardVariant, hue: Hue): {face: string; border: string; edge: string} {
    const {fill, edge, border, tint} = HUES[hue];
    switch (variant) {
        case 'plain':
            return {face: COLORS.surface, border: COLORS.border, edge: COLORS.border};
        case 'muted':
            return {face: COLORS.emptySlot, border: COLORS.emptySlot, edge: COLORS.border};
        case 'tint':
            return {face: tint, border: tint, edge: border};
        case 'outlined':
            return {face: tint, border: fill, edge: fill};
        case 'solid':
            return {face: fill, border: fill, edge};
    }
}

/** A face on a solid bottom edge: the shape of every control. */
export function Card(props: Props): ReactElement {
    const {variant = 'plain', hue = 'blue', radius = RADII.card, isPressed, style, faceStyle, children} = props;
    const colors = getCardColors(variant, hue);
    const faceColors = {backgroundColor: colors.face, borderColor: colors.border};
    const pressStyle = isPressed ? styles.pressed : styles.released;

    return (
        <View style={[styles.card, style]}>
            <View style={[styles.edge, {backgroundColor: colors.edge, borderRadius: radius}]} />
            <View
                style={[
                    styles.face,
                    faceColors,
                    {borderRadius: radius},
                    faceStyle,
                    isPressed !== undefined && pressStyle,
                ]}>
                {children}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    card: {paddingBottom: EDGE_HEIGHT},
    edge: {position: 'absolute', top: EDGE_HEIGHT, right: 0, bottom: 0, left: 0},
    face: {flexGrow: 1, flexShrink: 1, borderWidth: BORDER_WIDTH},
    // Adding a transform on a press would make Fabric re-parent the face's children, and a browser lay them out again.
    released: {transform: [{translateY: 0}]},
    pressed: {transform: [{translateY: EDGE_HEIGHT}]},
});
