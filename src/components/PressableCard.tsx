import type {ReactElement, ReactNode} from 'react';
import {Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';
import {useGuardedPress} from '../hooks/useGuardedPress';
import {Card, type CardAppearance} from './Card';

type Props = CardAppearance &
    Pick<PressableProps, 'testID' | 'role' | 'aria-checked' | 'aria-selected'> & {
        /** The accessibility label. */
        label: string;
        isDisabled?: boolean;
        onPress: () => void;
        style?: StyleProp<ViewStyle>;
        children?: ReactNode;
    };

/** A card that sinks onto its edge on touch-down. */
export function PressableCard(props: Props): ReactElement {
    const {label, isDisabled, onPress, variant, hue, radius, faceStyle, children} = props;
    const {role = 'button', testID, style, 'aria-checked': isChecked, 'aria-selected': isSelected} = props;
    const handlePress = useGuardedPress(onPress);

    return (
        <Pressable
            role={role}
            testID={testID}
            aria-label={label}
            disabled={isDisabled}
            onPress={handlePress}
            aria-checked={isChecked}
            aria-selected={isSelected}
            style={style}>
            {({pressed}) => (
                <Card
                    variant={variant}
                    hue={hue}
                    radius={radius}
                    isPressed={pressed}
                    style={styles.card}
                    faceStyle={faceStyle}>
                    {children}
                </Card>
            )}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    card: {flexGrow: 1, flexShrink: 1, pointerEvents: 'none'},
});
