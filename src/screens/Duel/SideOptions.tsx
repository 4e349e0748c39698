import {type ReactElement, useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import {Grid} from '../../components/Grid';
import type {OptionState} from '../../components/play/optionState';
import type {DuelSide} from '../../entities/DuelResult';
import type {ImageStyle} from '../../entities/ImageStyle';
import {DuelOption} from './DuelOption';
import {type DuelQuestion, OPTION_COLUMN_COUNTS} from './duelQuestion';
import {SideLock} from './SideLock';
import {useSideTaps} from './useSideTaps';

const OPTION_ORDER = [0, 1, 2, 3];
/** Swaps the two columns, so that an option is equally far from both players. */
const MIRRORED_OPTION_ORDER = [1, 0, 3, 2];

type Props = {
    side: DuelSide;
    question: DuelQuestion;
    imageStyle: ImageStyle;
    /** The side that took this question's point, or null while it is open. */
    scorer: DuelSide | null;
    isPaused: boolean;
    onCorrectTap: (isFirstTap: boolean) => void;
};

export function SideOptions({side, question, imageStyle, scorer, isPaused, onCorrectTap}: Props): ReactElement {
    const {kind, targetId, optionIds} = question;
    const {lockingOptionId, tapOption} = useSideTaps({targetId, isPaused, onCorrectTap});
    // Deferring the other seven options lets the scoring one paint first.
    const isClosed = useDeferredValue(scorer !== null);
    const isLocked = lockingOptionId !== null && !isClosed;
    const optionIndexes = side === 'right' && kind === 'photo' ? MIRRORED_OPTION_ORDER : OPTION_ORDER;

    function getOptionState(foodId: string): OptionState {
        if (foodId === lockingOptionId) {
            return 'wrong';
        }
        if (foodId === targetId && scorer === side) {
            return 'correct';
        }
        if (foodId === targetId && isClosed) {
            return 'revealed';
        }
        return isLocked || isClosed ? 'dimmed' : 'idle';
    }

    return (
        <View style={styles.options}>
            <Grid columnCount={OPTION_COLUMN_COUNTS[kind]} fillsHeight>
                {optionIndexes.map(optionIndex => (
                    <DuelOption
                        key={optionIndex}
                        foodId={optionIds[optionIndex]}
                        optionIndex={optionIndex}
                        imageStyle={kind === 'photo' ? imageStyle : null}
                        state={getOptionState(optionIds[optionIndex])}
                        isPaused={isPaused}
                        onTap={tapOption}
                    />
                ))}
            </Grid>
            {isLocked && <SideLock side={side} isPaused={isPaused} />}
        </View>
    );
}

const styles = StyleSheet.create({
    options: {flex: 1},
});
