import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {Card} from '../../components/Card';
import {FoodName} from '../../components/FoodName';
import {OptionMotion} from '../../components/play/OptionMotion';
import {OptionPicture} from '../../components/play/OptionPicture';
import {OPTION_APPEARANCES, type OptionState} from '../../components/play/optionState';
import {useOptionLabel} from '../../components/play/useOptionLabel';
import type {ImageStyle} from '../../entities/ImageStyle';
import {useScreenSize} from '../../hooks/useScreenSize';
import {SPACING} from '../../styles/metrics';

const MAX_TAP_DURATION_MS = 10000;
const MAX_TAP_DISTANCE = 60;
const ACCESSIBILITY_ACTIONS = [{name: 'activate'}];

type Props = {
    foodId: string;
    optionIndex: number;
    /** Null shows the food's name in place of its picture. */
    imageStyle: ImageStyle | null;
    state: OptionState;
    isPaused: boolean;
    onTap: (foodId: string) => void;
};

/** Has its own gesture handler: a Pressable takes the app's one responder, so a held finger would block the other side. */
export function DuelOption({foodId, optionIndex, imageStyle, state, isPaused, onTap}: Props): ReactElement {
    const {sizeClass} = useScreenSize();
    const label = useOptionLabel({foodId, optionIndex, state, isNameHidden: imageStyle !== null});
    const [isPressed, setIsPressed] = useState(false);
    const isEnabled = state === 'idle' && !isPaused;
    const tapGesture = Gesture.Tap()
        .runOnJS(true)
        .enabled(isEnabled)
        .maxDuration(MAX_TAP_DURATION_MS)
        .maxDistance(MAX_TAP_DISTANCE)
        .onBegin(() => setIsPressed(true))
        .onStart(() => onTap(foodId))
        .onFinalize(() => setIsPressed(false));

    return (
        <OptionMotion optionIndex={optionIndex} state={state}>
            <GestureDetector gesture={tapGesture}>
                <View
                    accessible
                    role="button"
                    testID={`option-${optionIndex}`}
                    aria-label={label}
                    aria-disabled={!isEnabled}
                    accessibilityActions={ACCESSIBILITY_ACTIONS}
                    onAccessibilityAction={isEnabled ? () => onTap(foodId) : undefined}
                    style={styles.filled}>
                    <Card
                        {...OPTION_APPEARANCES[state]}
                        isSunk={isPressed && isEnabled}
                        style={styles.filled}
                        faceStyle={styles.face}>
                        {imageStyle ? (
                            <OptionPicture foodId={foodId} imageStyle={imageStyle} state={state} />
                        ) : (
                            <FoodName
                                foodId={foodId}
                                variant={sizeClass === 'compact' ? 'section' : 'option'}
                                isCentered
                            />
                        )}
                    </Card>
                </View>
            </GestureDetector>
        </OptionMotion>
    );
}

const styles = StyleSheet.create({
    filled: {flexGrow: 1},
    face: {justifyContent: 'center', paddingHorizontal: SPACING.tiny},
});
