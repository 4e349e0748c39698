import {createContext, type ReactElement, type ReactNode, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {PressableCard} from '../../../../components/PressableCard';
import {useDeferredFlag} from '../../../../hooks/useDeferredFlag';
import {ITEM_HUES, type ItemState} from './itemState';

/** Recolours a tapped button before its deferred `state` prop, and the views around it, follow. */
export const CurrentItemStateContext = createContext<ItemState | null>(null);

type Props = {
    label: string;
    /** Also sets the colour where the item provides no CurrentItemStateContext. */
    state: ItemState;
    radius?: number;
    testID: string;
    onPress: () => void;
    children: ReactNode;
};

export function PuzzleButton({state, ...cardProps}: Props): ReactElement {
    const currentState = useContext(CurrentItemStateContext) ?? state;
    const isDisabled = useDeferredFlag(currentState !== 'idle' && currentState !== 'selected');

    return (
        <PressableCard
            {...cardProps}
            aria-selected={currentState === 'selected'}
            variant={currentState === 'idle' ? 'plain' : 'outlined'}
            hue={currentState === 'idle' ? undefined : ITEM_HUES[currentState]}
            isDisabled={isDisabled}
            style={styles.card}
            faceStyle={styles.face}
        />
    );
}

const styles = StyleSheet.create({
    card: {flex: 1},
    face: {alignItems: 'center', justifyContent: 'center'},
});
