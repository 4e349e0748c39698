import {type ReactElement, type ReactNode, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {MultiTouchCard} from '../../components/MultiTouchCard';
import {OPTION_APPEARANCES} from '../../components/play/optionState';
import {OptionStatesContext} from '../../components/play/OptionStatesContext';
import {SPACING} from '../../styles/metrics';

type Props = {optionIndex: number; label: string; isPaused: boolean; onPress: () => void; children: ReactNode};

export function DuelButton({optionIndex, isPaused, ...cardProps}: Props): ReactElement {
    const state = useContext(OptionStatesContext)[optionIndex];

    return (
        <MultiTouchCard
            {...cardProps}
            {...OPTION_APPEARANCES[state]}
            testID={`option-${optionIndex}`}
            trigger="release"
            isDisabled={state !== 'idle' || isPaused}
            style={styles.card}
            faceStyle={styles.face}
        />
    );
}

const styles = StyleSheet.create({
    card: {flexGrow: 1},
    face: {justifyContent: 'center', paddingHorizontal: SPACING.tiny},
});
