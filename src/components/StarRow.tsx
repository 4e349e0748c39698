import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_STAR_COUNT} from '../rules/scoring';
import {Star} from './graphics/Star';

type Props = {starCount: number; size: number};

/** Decorative: the control around it states the star count in its label. */
export function StarRow({starCount, size}: Props): ReactElement {
    return (
        <View style={styles.row}>
            {Array.from({length: MAX_STAR_COUNT}, (_, starIndex) => (
                <Star key={starIndex} size={size} isEarned={starIndex < starCount} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', justifyContent: 'center'},
});
