import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Reaction} from '../../../../components/motion/Reaction';
import {PressableCard} from '../../../../components/PressableCard';
import {useOutcomeLabel} from '../../../../hooks/useOutcomeLabel';
import {getItemOutcome, ITEM_HUES, type ItemState} from './itemState';

type Props = {
    /** What a screen reader calls the card. */
    name: string;
    state: ItemState;
    radius?: number;
    hasSparkles?: boolean;
    testID: string;
    /** Called only while the card is idle or selected. */
    onPress?: () => void;
    children: ReactNode;
};

/** A tile, name or picture in the colour of its state, which bounces or shakes on its outcome. Fills its parent. */
export function PuzzleCard({name, state, radius, hasSparkles, testID, onPress, children}: Props): ReactElement {
    const outcome = getItemOutcome(state);
    const label = useOutcomeLabel(name, outcome);

    return (
        <Reaction outcome={outcome} hasSparkles={hasSparkles} style={styles.filled}>
            <PressableCard
                testID={testID}
                label={label}
                aria-selected={state === 'selected'}
                variant={state === 'idle' ? 'plain' : 'outlined'}
                hue={state === 'idle' ? undefined : ITEM_HUES[state]}
                radius={radius}
                isDisabled={state !== 'idle' && state !== 'selected'}
                onPress={() => onPress?.()}
                style={styles.filled}
                faceStyle={styles.face}>
                {children}
            </PressableCard>
        </Reaction>
    );
}

const styles = StyleSheet.create({
    filled: {flex: 1},
    face: {alignItems: 'center', justifyContent: 'center'},
});
