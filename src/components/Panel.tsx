import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {COLORS} from '../styles/colors';
import {BORDER_WIDTH, RADII} from '../styles/metrics';

type Props = {style?: StyleProp<ViewStyle>; children: ReactNode};

/** A flat, bordered surface that groups rows. */
export function Panel({style, children}: Props): ReactElement {
    return <View style={[styles.panel, style]}>{children}</View>;
}

const styles = StyleSheet.create({
    panel: {
        overflow: 'hidden',
        borderWidth: BORDER_WIDTH,
        borderColor: COLORS.border,
        borderRadius: RADII.card,
        backgroundColor: COLORS.surface,
    },
});
