import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Reaction} from '../../../../components/motion/Reaction';
import {useOutcomeLabel} from '../../../../hooks/useOutcomeLabel';
import {getItemOutcome, type ItemState} from './itemState';
import {PuzzleButton} from './PuzzleButton';

type Props = {
    /** What a screen reader calls the card. */
    name: string;
    state: ItemState;
    radius?: number;
    hasSparkles?: boolean;
    testID: string;
    /** Called while the card is idle or selected, and until the deferred render that disables it. */
    onPress?: () => void;
    children: ReactNode;
};

/** A tile, name or picture in the colour of its state, which bounces or shakes on its outcome. Fills its parent. */
export function PuzzleCard({name, state, radius, hasSparkles, testID, onPress, children}: Props): ReactElement {
    const outcome = getItemOutcome(state);
    const label = useOutcomeLabel(name, outcome);

    return (
        <Reaction outcome={outcome} hasSparkles={hasSparkles} style={styles.filled}>
            <PuzzleButton testID={testID} label={label} state={state} radius={radius} onPress={() => onPress?.()}>
                {children}
            </PuzzleButton>
        </Reaction>
    );
}

const styles = StyleSheet.create({
    filled: {flex: 1},
});
