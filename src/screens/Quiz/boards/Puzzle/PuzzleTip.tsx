import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../../components/AppText';
import {COLORS} from '../../../../styles/colors';

/** Tells the next move, in a PuzzleFrame's footer. */
export function PuzzleTip({text}: {text: string}): ReactElement {
    return (
        <AppText variant="body" color={COLORS.secondaryText} numberOfLines={2} isCentered style={styles.tip}>
            {text}
        </AppText>
    );
}

const styles = StyleSheet.create({
    tip: {flex: 1},
});
