import {createContext, type ReactElement, type ReactNode, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {PressableCard} from '../../../../components/PressableCard';
import {ITEM_HUES, type ItemState} from './itemState';

/** Overrides the deferred `state` prop, so that a tapped button recolours before the views around it render. */
export const CurrentItemStateContext = createContext<ItemState | null>(null);

type Props = {
    label: string;
    /** Applies where the item provides no CurrentItemStateContext. */
    state: ItemState;
    radius?: number;
    testID: string;
    onPress: () => void;
    children: ReactNode;
};

export function PuzzleButton({state, ...cardProps}: Props): ReactElement {
    const currentState = useContext(CurrentItemStateContext) ?? state;

    return (
        <PressableCard
            {...cardProps}
            aria-selected={currentState === 'selected'}
            variant={currentState === 'idle' ? 'plain' : 'outlined'}
            hue={currentState === 'idle' ? undefined : ITEM_HUES[currentState]}
            isDisabled={currentState !== 'idle' && currentState !== 'selected'}
            style={styles.card}
            faceStyle={styles.face}
        />
    );
}

const styles = StyleSheet.create({
    card: {flex: 1},
    face: {alignItems: 'center', justifyContent: 'center'},
});
