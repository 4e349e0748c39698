import {memo, type ReactElement, useDeferredValue} from 'react';
import {StyleSheet} from 'react-native';
import {FoodName} from '../../components/FoodName';
import {OptionMotion} from '../../components/play/OptionMotion';
import {OptionPicture} from '../../components/play/OptionPicture';
import {getOptionOutcome, type OptionState} from '../../components/play/optionState';
import {OutcomeBadge} from '../../components/play/OutcomeBadge';
import {useOptionLabel} from '../../components/play/useOptionLabel';
import type {ImageStyle} from '../../entities/ImageStyle';
import {useContentWidth} from '../../hooks/useContentWidth';
import {useScreenSize} from '../../hooks/useScreenSize';
import {DuelButton} from './DuelButton';

/** A side of DuelLayout less its paddings, as a fraction of the content width. */
const NAME_WIDTH_FRACTION = 0.28;

type Props = {
    foodId: string;
    optionIndex: number;
    /** Null shows the food's name in place of its picture. */
    imageStyle: ImageStyle | null;
    /** Deferred. DuelButton reads the current state. */
    state: OptionState;
    isPaused: boolean;
    onTap: (foodId: string) => void;
};

export const DuelOption = memo(({foodId, optionIndex, imageStyle, state, isPaused, onTap}: Props): ReactElement => {
    const {sizeClass} = useScreenSize();
    const contentWidth = useContentWidth({isFullWidth: true});
    const label = useOptionLabel({foodId, optionIndex, state, isNameHidden: imageStyle !== null});
    const outcome = useDeferredValue(getOptionOutcome(state));

    return (
        <OptionMotion optionIndex={optionIndex} state={state}>
            <DuelButton optionIndex={optionIndex} label={label} isPaused={isPaused} onPress={() => onTap(foodId)}>
                {imageStyle ? (
                    <OptionPicture foodId={foodId} imageStyle={imageStyle} state={state} />
                ) : (
                    <FoodName
                        foodId={foodId}
                        variant={sizeClass === 'compact' ? 'section' : 'option'}
                        fitWidth={contentWidth * NAME_WIDTH_FRACTION}
                        isCentered
                    />
                )}
            </DuelButton>
            {!imageStyle && outcome && <OutcomeBadge outcome={outcome} size={26} style={styles.cornerBadge} />}
        </OptionMotion>
    );
});

const styles = StyleSheet.create({
    cornerBadge: {position: 'absolute', top: -6, right: -6},
});
