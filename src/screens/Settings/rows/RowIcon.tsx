import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../../components/Icon';
import {useScreenSize} from '../../../hooks/useScreenSize';
import {type Hue, HUES} from '../../../styles/colors';

const SIZE = 38;

export type RowIconProps = {icon: IconName; hue: Hue};

export function RowIcon({icon, hue}: RowIconProps): ReactElement {
    const size = SIZE * useScreenSize().scale;

    return (
        <View
            style={[styles.tile, {width: size, height: size, borderRadius: size / 3, backgroundColor: HUES[hue].tint}]}>
            <Icon name={icon} size={size * 0.46} color={HUES[hue].edge} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: {alignItems: 'center', justifyContent: 'center'},
});
