import {type ReactElement, useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ImageStyle} from '../../entities/ImageStyle';
import {SPACING} from '../../styles/metrics';
import {FoodImage} from '../FoodImage';
import {getOptionOutcome, type OptionState} from './optionState';
import {OutcomeBadge} from './OutcomeBadge';

type Props = {foodId: string; imageStyle: ImageStyle; state: OptionState};

/** The face of a picture option: it fills its card without affecting the card's size. */
export function OptionPicture({foodId, imageStyle, state}: Props): ReactElement {
    const outcome = useDeferredValue(getOptionOutcome(state));

    return (
        <View style={[StyleSheet.absoluteFill, styles.face]}>
            <FoodImage foodId={foodId} variant={imageStyle} size="100%" />
            {outcome && <OutcomeBadge outcome={outcome} style={styles.badge} />}
        </View>
    );
}

const styles = StyleSheet.create({
    face: {padding: SPACING.tiny},
    badge: {position: 'absolute', top: SPACING.small, right: SPACING.small},
});
