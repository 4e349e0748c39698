import {useState, type ReactElement, type ReactNode} from 'react';
import {Platform, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useDeferredFlag} from '../hooks/useDeferredFlag';
import {useStableHandler} from '../hooks/useStableHandler';
import {Card, type CardAppearance} from './Card';
import {TapTarget, type TapTrigger} from './TapTarget';

/** TalkBack's double tap. VoiceOver calls `onAccessibilityTap`, and would read this name out as a custom action. */
const ACCESSIBILITY_ACTIONS = Platform.select({android: [{name: 'activate'}]});

type Props = CardAppearance & {
    /** The accessibility label. */
    label: string;
    trigger: TapTrigger;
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
    const isGestureDisabled = useDeferredFlag(isDisabled);
    const handlePress = useStableHandler(() => {
        if (!isDisabled) {
            onPress();
        }
    });

    return (
        <View
            accessible
            role="button"
            testID={testID}
            aria-label={label}
            aria-disabled={isDisabled}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={handlePress}
            onAccessibilityTap={handlePress}
            style={style}>
            <Card {...cardProps} isPressed={isPressed && !isDisabled} style={styles.card} />
            <TapTarget
                trigger={trigger}
                isEnabled={!isGestureDisabled}
                onPress={handlePress}
                onPressedChange={setIsPressed}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    card: {flexGrow: 1, pointerEvents: 'none'},
});
