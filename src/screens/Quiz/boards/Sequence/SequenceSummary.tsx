import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../../components/AppText';
import {FoodName} from '../../../../components/FoodName';
import {PopIn, STAGGER_MS} from '../../../../components/motion/PopIn';
import {useScreenSize} from '../../../../hooks/useScreenSize';
import {HUES} from '../../../../styles/colors';
import {SPACING} from '../../../../styles/metrics';

/** The numbered names of a finished sequence. */
export function SequenceSummary({foodIds}: {foodIds: string[]}): ReactElement {
    const {gap, scale} = useScreenSize();

    return (
        <View style={[styles.list, {gap}]}>
            {foodIds.map((foodId, foodIndex) => (
                <PopIn key={foodId} delayMs={foodIndex * STAGGER_MS} style={styles.row}>
                    <AppText variant="title" color={HUES.blue.text} isCentered style={{minWidth: 24 * scale}}>
                        {foodIndex + 1}
                    </AppText>
                    <FoodName foodId={foodId} variant="title" />
                </PopIn>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: {maxWidth: '100%'},
    row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.medium},
});
