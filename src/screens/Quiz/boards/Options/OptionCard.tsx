import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {OptionMotion} from '../../../../components/play/OptionMotion';
import {OPTION_APPEARANCES} from '../../../../components/play/optionState';
import {useOptionLabel} from '../../../../components/play/useOptionLabel';
import {PressableCard} from '../../../../components/PressableCard';
import type {Option} from './useOptions';

type Props = Option & {
    isNameHidden?: boolean;
    /** Drawn over the card, as its sibling: iOS hides a button that is nested in another from screen readers. */
    accessory?: ReactNode;
    faceStyle?: StyleProp<ViewStyle>;
    children: ReactNode;
};

export function OptionCard(props: Props): ReactElement {
    const {foodId, optionIndex, state, onSelect, isNameHidden, accessory, faceStyle, children} = props;
    const label = useOptionLabel({foodId, optionIndex, state, isNameHidden});

    return (
        <OptionMotion optionIndex={optionIndex} state={state}>
            <PressableCard
                {...OPTION_APPEARANCES[state]}
                testID={`option-${optionIndex}`}
                label={label}
                isDisabled={state === 'dimmed'}
                onPress={() => onSelect(foodId)}
                style={styles.card}
                faceStyle={faceStyle}>
                {children}
            </PressableCard>
            {accessory}
        </OptionMotion>
    );
}

const styles = StyleSheet.create({
    card: {flexGrow: 1},
});
