import {memo, type ReactElement, useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import {FoodName} from '../../../../components/FoodName';
import {getOptionOutcome} from '../../../../components/play/optionState';
import {OutcomeBadge} from '../../../../components/play/OutcomeBadge';
import {SpeakerButton} from '../../../../components/SpeakerButton';
import {useFoodLabels} from '../../../../hooks/useFoodLabels';
import {useScreenSize} from '../../../../hooks/useScreenSize';
import {useTouchSize} from '../../../../hooks/useTouchSize';
import {BORDER_WIDTH, EDGE_HEIGHT, SPACING} from '../../../../styles/metrics';
import {OptionCard} from './OptionCard';
import type {Option} from './useOptions';

const MIN_FACE_HEIGHTS = {compact: 48, regular: 64, tablet: 108};
const SPEAKER_DISC_SIZES = {compact: 36, regular: 48, tablet: 62};

export const TextOption = memo(({width, ...option}: Option & {width: number}): ReactElement => {
    const {foodId, state} = option;
    const {sizeClass, scale} = useScreenSize();
    const accessoryWidth = useTouchSize() + SPACING.large;
    const getFoodLabels = useFoodLabels();
    const {name} = getFoodLabels(foodId);
    // Deferred so that the feedback banner paints first.
    const deferredState = useDeferredValue(state);
    const outcome = getOptionOutcome(deferredState);
    const faceFrame = {
        minHeight: MIN_FACE_HEIGHTS[sizeClass],
        paddingLeft: SPACING.screen * scale,
        paddingRight: accessoryWidth,
    };

    const accessory = (
        <View style={[styles.accessory, {width: accessoryWidth}]}>
            {outcome ? (
                <OutcomeBadge outcome={outcome} />
            ) : (
                <SpeakerButton
                    phrase={name}
                    discSize={SPEAKER_DISC_SIZES[sizeClass]}
                    isDisabled={deferredState !== 'idle'}
                />
            )}
        </View>
    );

    return (
        <OptionCard {...option} accessory={accessory} faceStyle={[styles.face, faceFrame]}>
            <FoodName
                foodId={foodId}
                variant="option"
                fitWidth={width - faceFrame.paddingLeft - accessoryWidth - 2 * BORDER_WIDTH}
            />
        </OptionCard>
    );
});

const styles = StyleSheet.create({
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
