import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useScreenSize} from '../hooks/useScreenSize';
import {COLORS, type Hue, HUES} from '../styles/colors';
import {RADII, SPACING} from '../styles/metrics';
import {AppText} from './AppText';

type Props = {
    icon: ReactElement;
    value: string;
    caption: string;
    /** What a screen reader says in place of the value and the caption. */
    label: string;
    hue: Hue;
};

export function StatCard({icon, value, caption, label, hue}: Props): ReactElement {
    const {gap} = useScreenSize();

    return (
        <View
            accessible
            aria-label={label}
            style={[styles.card, {paddingVertical: gap, backgroundColor: HUES[hue].tint}]}>
            <View style={styles.valueRow}>
                {icon}
                <AppText variant="title" numberOfLines={1}>
                    {value}
                </AppText>
            </View>
            <AppText variant="caption" color={COLORS.secondaryText} isCentered>
                {caption}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    card: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.tiny, borderRadius: RADII.card},
    valueRow: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.small},
});
