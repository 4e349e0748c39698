import {type ReactElement, type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {Card} from '../../../components/Card';
import {useGuardedPress} from '../../../hooks/useGuardedPress';
import {useScreenSize} from '../../../hooks/useScreenSize';
import type {Hue} from '../../../styles/colors';

const MIN_HEIGHTS = {compact: 56, regular: 72, tablet: 80};
const ACCESSIBILITY_ACTIONS = [{name: 'activate'}];

type Props = {label: string; hue?: Hue; onPress: () => void; children: ReactNode};

/**
 * Fires on touch-down, through a gesture handler of its own. Pressables share one touch responder, which drops a key
 * that is touched before the previous one is released.
 */
export function KeypadKey({label, hue, onPress, children}: Props): ReactElement {
    const {sizeClass} = useScreenSize();
    const [isPressed, setIsPressed] = useState(false);
    const handlePress = useGuardedPress(onPress);

    const tapGesture = Gesture.Tap()
        .runOnJS(true)
        .onBegin(() => {
            setIsPressed(true);
            handlePress();
        })
        .onFinalize(() => setIsPressed(false));

    return (
        <GestureDetector gesture={tapGesture}>
            <View
                accessible
                role="button"
                aria-label={label}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={handlePress}>
                <Card
                    variant={hue ? 'solid' : 'plain'}
                    hue={hue}
                    isSunk={isPressed}
                    style={{minHeight: MIN_HEIGHTS[sizeClass]}}
                    faceStyle={styles.face}>
                    {children}
                </Card>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    face: {alignItems: 'center', justifyContent: 'center'},
});
