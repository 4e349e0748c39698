import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useScreenSize} from '../hooks/useScreenSize';
import {useTouchSize} from '../hooks/useTouchSize';
import {COLORS, type Hue, HUES} from '../styles/colors';
import {EDGE_HEIGHT, RADII, SPACING} from '../styles/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {PressableCard} from './PressableCard';

type Props = {
    text: string;
    /** The accessibility label; the default is `text`. */
    label?: string;
    icon: IconName;
    hue?: Hue;
    isDisabled?: boolean;
    onPress: () => void;
    /** Shown after the text. */
    children?: ReactNode;
};

/** A small, secondary button that is as wide as its content. */
export function PillButton({text, label = text, icon, hue, isDisabled, onPress, children}: Props): ReactElement {
    const {scale} = useScreenSize();
    const minHeight = useTouchSize() + EDGE_HEIGHT;
    const enabledVariant = hue ? 'outlined' : 'plain';
    const enabledIconColor = hue ? HUES[hue].text : COLORS.text;

    return (
        <PressableCard
            label={label}
            variant={isDisabled ? 'muted' : enabledVariant}
            hue={hue}
            radius={RADII.round}
            isDisabled={isDisabled}
            onPress={onPress}
            style={{minHeight}}
            faceStyle={styles.face}>
            <Icon name={icon} size={18 * scale} color={isDisabled ? COLORS.disabledIcon : enabledIconColor} />
            <AppText variant="section" color={isDisabled ? COLORS.secondaryText : COLORS.text}>
                {text}
            </AppText>
            {children}
        </PressableCard>
    );
}

const styles = StyleSheet.create({
    face: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.small,
        paddingHorizontal: SPACING.large,
    },
});
