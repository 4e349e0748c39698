import {type ReactElement, type ReactNode, useContext} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {OPTION_APPEARANCES} from '../../../../components/play/optionState';
import {OptionStatesContext} from '../../../../components/play/OptionStatesContext';
import {PressableCard} from '../../../../components/PressableCard';

type Props = {
    optionIndex: number;
    label: string;
    onPress: () => void;
    faceStyle?: StyleProp<ViewStyle>;
    children: ReactNode;
};

export function OptionButton({optionIndex, ...cardProps}: Props): ReactElement {
    const state = useContext(OptionStatesContext)[optionIndex];

    return (
        <PressableCard
            {...cardProps}
            {...OPTION_APPEARANCES[state]}
            testID={`option-${optionIndex}`}
            isDisabled={state === 'dimmed'}
            style={styles.card}
        />
    );
}

const styles = StyleSheet.create({
    card: {flexGrow: 1},
});
