import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

const MAX_TAP_DURATION_MS = 10000;
const MAX_TAP_DISTANCE = 60;

/** The moment of a tap at which `onPress` is called. */
export type TapTrigger = 'touchDown' | 'release';

type Props = {
    trigger: TapTrigger;
    isEnabled: boolean;
    onPress: () => void;
    onPressedChange: (isPressed: boolean) => void;
};

/**
 * An invisible tap gesture over its parent. It has no children, because a GestureDetector reconfigures its native
 * handler whenever they change.
 */
export function TapTarget({trigger, isEnabled, onPress, onPressedChange}: Props): ReactElement {
    const tapGesture = Gesture.Tap()
        .runOnJS(true)
        .enabled(isEnabled)
        .maxDuration(MAX_TAP_DURATION_MS)
        .maxDistance(MAX_TAP_DISTANCE)
        .onBegin(() => {
            onPressedChange(true);
            if (trigger === 'touchDown') {
                onPress();
            }
        })
        .onStart(() => {
            if (trigger === 'release') {
                onPress();
            }
        })
        .onFinalize(() => onPressedChange(false));

    return (
        <GestureDetector gesture={tapGesture}>
            <View style={StyleSheet.absoluteFill} />
        </GestureDetector>
    );
}
