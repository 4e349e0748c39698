import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {FoodName} from '../../../../components/FoodName';
import {OptionMotion} from '../../../../components/play/OptionMotion';
import {getOptionOutcome, OPTION_APPEARANCES} from '../../../../components/play/optionState';
import {OutcomeBadge} from '../../../../components/play/OutcomeBadge';
import {useOptionLabel} from '../../../../components/play/useOptionLabel';
import {PressableCard} from '../../../../components/PressableCard';
import {SpeakerButton} from '../../../../components/SpeakerButton';
import {useFoodLabels} from '../../../../hooks/useFoodLabels';
import {useScreenSize} from '../../../../hooks/useScreenSize';
import {useTouchSize} from '../../../../hooks/useTouchSize';
import {EDGE_HEIGHT, SPACING} from '../../../../styles/metrics';
import type {Option} from './useOptions';

const MIN_HEIGHTS = {compact: 52, regular: 68, tablet: 112};

export function TextOption({foodId, optionIndex, state, onSelect}: Option): ReactElement {
    const {sizeClass, scale} = useScreenSize();
    const accessoryWidth = useTouchSize() + SPACING.large;
    const getFoodLabels = useFoodLabels();
    const {name} = getFoodLabels(foodId);
    const label = useOptionLabel({foodId, optionIndex, state});
    const outcome = getOptionOutcome(state);

    // The speaker is the card's sibling: iOS hides a button that is nested in another from screen readers.
    return (
        <OptionMotion optionIndex={optionIndex} state={state}>
            <PressableCard
                {...OPTION_APPEARANCES[state]}
                testID={`option-${optionIndex}`}
                label={label}
                isDisabled={state === 'dimmed'}
                onPress={onSelect}
                style={[styles.card, {minHeight: MIN_HEIGHTS[sizeClass]}]}
                faceStyle={[styles.face, {paddingLeft: SPACING.screen * scale, paddingRight: accessoryWidth}]}>
                <FoodName foodId={foodId} variant="option" />
            </PressableCard>
            <View style={[styles.accessory, {width: accessoryWidth}]}>
                {outcome ? (
                    <OutcomeBadge outcome={outcome} />
                ) : (
                    <SpeakerButton phrase={name} isDisabled={state !== 'idle'} />
                )}
            </View>
        </OptionMotion>
    );
}

const styles = StyleSheet.create({
    card: {flexGrow: 1},
    face: {justifyContent: 'center'},
    accessory: {
        position: 'absolute',
        top: 0,
        right: 0,
        bottom: EDGE_HEIGHT,
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'box-none',
    },
});
