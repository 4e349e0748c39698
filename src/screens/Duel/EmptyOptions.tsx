import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Grid} from '../../components/Grid';
import {useAppSelector} from '../../store/hooks';
import {COLORS} from '../../styles/colors';
import {RADII} from '../../styles/metrics';
import {OPTION_COLUMN_COUNTS, selectDuelQuestion} from './duelQuestion';

/** The slots in which a side's options are about to appear. */
export function EmptyOptions(): ReactElement {
    const {kind, optionIds} = useAppSelector(selectDuelQuestion);

    return (
        <Grid columnCount={OPTION_COLUMN_COUNTS[kind]} fillsHeight>
            {optionIds.map(foodId => (
                <View key={foodId} style={styles.slot} />
            ))}
        </Grid>
    );
}

const styles = StyleSheet.create({
    slot: {flexGrow: 1, borderRadius: RADII.card, backgroundColor: COLORS.surface, opacity: 0.5},
});
