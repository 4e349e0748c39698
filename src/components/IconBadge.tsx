import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {COLORS, type Hue, HUES} from '../styles/colors';
import {RADII} from '../styles/metrics';
import {Icon, type IconName} from './Icon';

type Props = {icon: IconName; hue: Hue; size: number; variant?: 'solid' | 'tint'; style?: StyleProp<ViewStyle>};

/** An icon on a coloured disc. */
export function IconBadge({icon, hue, size, variant = 'solid', style}: Props): ReactElement {
    const {fill, tint} = HUES[hue];
    const isSolid = variant === 'solid';

    return (
        <View style={[styles.disc, {width: size, height: size, backgroundColor: isSolid ? fill : tint}, style]}>
            <Icon name={icon} size={size * (isSolid ? 0.52 : 0.42)} color={isSolid ? COLORS.textOnFill : fill} />
        </View>
    );
}

const styles = StyleSheet.create({
    disc: {alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round},
});
