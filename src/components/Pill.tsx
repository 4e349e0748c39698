import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useScreenSize} from '../hooks/useScreenSize';
import {COLORS} from '../styles/colors';
import {BORDER_WIDTH, RADII, SPACING} from '../styles/metrics';

type Props = {
    /** What a screen reader says in place of the children. */
    label: string;
    children: ReactNode;
};

/** A read-only value with its icon. */
export function Pill({label, children}: Props): ReactElement {
    const {scale} = useScreenSize();

    return (
        <View accessible aria-label={label} style={[styles.pill, {minHeight: 44 * scale}]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.small,
        paddingHorizontal: SPACING.medium,
        borderWidth: BORDER_WIDTH,
        borderColor: COLORS.border,
        borderRadius: RADII.round,
        backgroundColor: COLORS.surface,
    },
});
