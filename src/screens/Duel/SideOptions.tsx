import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Grid} from '../../components/Grid';
import type {OptionState} from '../../components/play/optionState';
import {OptionStatesContext} from '../../components/play/OptionStatesContext';
import {useDeferredStates} from '../../components/play/useDeferredStates';
import type {DuelSide} from '../../entities/DuelResult';
import type {ImageStyle} from '../../entities/ImageStyle';
import {useDeferredFlag} from '../../hooks/useDeferredFlag';
import {DuelOption} from './DuelOption';
import {type DuelQuestion, OPTION_COLUMN_COUNTS} from './duelQuestion';
import {type LockRegion, SideLock} from './SideLock';
import {type ScoringHandlers, useSideTaps} from './useSideTaps';

const OPTION_ORDER = [0, 1, 2, 3];
/** Swaps the two columns, so that an option is equally far from both players. */
const MIRRORED_OPTION_ORDER = [1, 0, 3, 2];

type Props = ScoringHandlers & {
    side: DuelSide;
    question: DuelQuestion;
    imageStyle: ImageStyle;
    /** True once either side has scored. */
    isClosed: boolean;
    isPaused: boolean;
};

/** A centred lock fits between four pictures, but would cover a wrong name in a middle row. */
function getLockRegion(kind: DuelQuestion['kind'], states: OptionState[]): LockRegion {
    if (kind === 'photo') {
        return 'whole';
    }
    return states.indexOf('wrong') < states.length / 2 ? 'bottomHalf' : 'topHalf';
}

export function SideOptions(props: Props): ReactElement {
    const {side, question, imageStyle, isClosed, isPaused, claimPoint, onScore} = props;
    const {kind, targetId, optionIds} = question;
    const {lockingOptionId, hasScored, tapOption} = useSideTaps({targetId, isPaused, claimPoint, onScore});
    const isLocked = useDeferredFlag(lockingOptionId !== null) && !isClosed;
    const optionIndexes = side === 'right' && kind === 'photo' ? MIRRORED_OPTION_ORDER : OPTION_ORDER;

    function getOptionState(foodId: string): OptionState {
        if (foodId === lockingOptionId) {
            return 'wrong';
        }
        if (foodId === targetId && hasScored) {
            return 'correct';
        }
        if (foodId === targetId && isClosed) {
            return 'revealed';
        }
        return isLocked || isClosed ? 'dimmed' : 'idle';
    }

    const states = optionIds.map(getOptionState);
    const deferredStates = useDeferredStates(states, isClosed);

    return (
        <OptionStatesContext value={states}>
            <View style={styles.options}>
                <Grid columnCount={OPTION_COLUMN_COUNTS[kind]} fillsHeight>
                    {optionIndexes.map(optionIndex => (
                        <DuelOption
                            key={optionIndex}
                            foodId={optionIds[optionIndex]}
                            optionIndex={optionIndex}
                            imageStyle={kind === 'photo' ? imageStyle : null}
                            state={deferredStates[optionIndex]}
                            isPaused={isPaused}
                            onTap={tapOption}
                        />
                    ))}
                </Grid>
                {isLocked && <SideLock side={side} region={getLockRegion(kind, states)} isPaused={isPaused} />}
            </View>
        </OptionStatesContext>
    );
}

const styles = StyleSheet.create({
    options: {flex: 1},
});
