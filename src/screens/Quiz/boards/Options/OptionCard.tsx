import type {ReactElement, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {OptionMotion} from '../../../../components/play/OptionMotion';
import {useOptionLabel} from '../../../../components/play/useOptionLabel';
import {OptionButton} from './OptionButton';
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
            <OptionButton
                optionIndex={optionIndex}
                label={label}
                onPress={() => onSelect(foodId)}
                faceStyle={faceStyle}>
                {children}
            </OptionButton>
            {accessory}
        </OptionMotion>
    );
}
