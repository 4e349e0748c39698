import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {useScreenSize} from '../hooks/useScreenSize';
import {COLORS, type Hue} from '../styles/colors';
import {countWords} from '../styles/countWords';
import {RADII, SPACING} from '../styles/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {PressableCard} from './PressableCard';

const MIN_HEIGHTS = {compact: 52, regular: 68, tablet: 84};
const CONTENT_COLORS = {solid: COLORS.textOnFill, plain: COLORS.text, muted: COLORS.secondaryText};

type Props = {
    label: string;
    icon?: IconName;
    /** A filled button has a hue; a secondary one has none. */
    hue?: Hue;
    isDisabled?: boolean;
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
};

export function Button({label, icon, hue, isDisabled, onPress, style}: Props): ReactElement {
    const {sizeClass, scale} = useScreenSize();
    const enabledVariant = hue ? 'solid' : 'plain';
    const variant = isDisabled ? 'muted' : enabledVariant;
    const color = CONTENT_COLORS[variant];

    return (
        <PressableCard
            label={label}
            variant={variant}
            hue={hue}
            radius={RADII.button}
            isDisabled={isDisabled}
            onPress={onPress}
            style={[{minHeight: MIN_HEIGHTS[sizeClass]}, style]}
            faceStyle={styles.face}>
            {icon && <Icon name={icon} size={20 * scale} color={color} />}
            <AppText variant="button" color={color} numberOfLines={countWords(label)} isCentered>
                {label}
            </AppText>
        </PressableCard>
    );
}

const styles = StyleSheet.create({
    face: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.small,
        paddingHorizontal: SPACING.small,
        paddingVertical: SPACING.tiny,
    },
});
