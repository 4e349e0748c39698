import {useState, type ReactElement, type ReactNode} from 'react';
import {Platform, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {Card, type CardAppearance} from './Card';

const MAX_TAP_DURATION_MS = 10000;
const MAX_TAP_DISTANCE = 60;
/** TalkBack's double tap. VoiceOver calls `onAccessibilityTap`, and would read this name out as a custom action. */
const ACCESSIBILITY_ACTIONS = Platform.select({android: [{name: 'activate'}]});

type Props = CardAppearance & {
    /** The accessibility label. */
    label: string;
    /** The moment of a tap at which `onPress` is called. */
    trigger: 'touchDown' | 'release';
    isDisabled?: boolean;
    testID?: string;
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
};

/** A button with its own gesture handler. Pressables share one touch responder, so a held finger blocks the others. */
export function MultiTouchCard(props: Props): ReactElement {
    const {label, trigger, isDisabled = false, testID, onPress, style, ...cardProps} = props;
    const [isPressed, setIsPressed] = useState(false);

    const tapGesture = Gesture.Tap()
        .runOnJS(true)
        .enabled(!isDisabled)
        .maxDuration(MAX_TAP_DURATION_MS)
        .maxDistance(MAX_TAP_DISTANCE)
        .onBegin(() => {
            setIsPressed(true);
            if (trigger === 'touchDown') {
                onPress();
            }
        })
        .onStart(() => {
            if (trigger === 'release') {
                onPress();
            }
        })
        .onFinalize(() => setIsPressed(false));

    return (
        <GestureDetector gesture={tapGesture}>
            <View
                accessible
                role="button"
                testID={testID}
                aria-label={label}
                aria-disabled={isDisabled}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={isDisabled ? undefined : onPress}
                onAccessibilityTap={isDisabled ? undefined : onPress}
                style={style}>
                <Card {...cardProps} isPressed={isPressed && !isDisabled} style={styles.card} />
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    card: {flexGrow: 1, pointerEvents: 'none'},
});
