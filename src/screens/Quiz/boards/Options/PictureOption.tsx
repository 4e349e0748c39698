import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {OptionMotion} from '../../../../components/play/OptionMotion';
import {OptionPicture} from '../../../../components/play/OptionPicture';
import {OPTION_APPEARANCES} from '../../../../components/play/optionState';
import {useOptionLabel} from '../../../../components/play/useOptionLabel';
import {PressableCard} from '../../../../components/PressableCard';
import type {ImageStyle} from '../../../../entities/ImageStyle';
import type {Option} from './useOptions';

type Props = Option & {
    imageStyle: ImageStyle;
    isNameHidden: boolean;
};

export function PictureOption({foodId, optionIndex, state, onSelect, imageStyle, isNameHidden}: Props): ReactElement {
    const label = useOptionLabel({foodId, optionIndex, state, isNameHidden});

    return (
        <OptionMotion optionIndex={optionIndex} state={state}>
            <PressableCard
                {...OPTION_APPEARANCES[state]}
                testID={`option-${optionIndex}`}
                label={label}
                isDisabled={state === 'dimmed'}
                onPress={onSelect}
                style={styles.card}>
                <OptionPicture foodId={foodId} imageStyle={imageStyle} state={state} />
            </PressableCard>
        </OptionMotion>
    );
}

const styles = StyleSheet.create({
    card: {flexGrow: 1},
});
