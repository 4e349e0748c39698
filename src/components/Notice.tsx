import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useScreenSize} from '../hooks/useScreenSize';
import {HUES, type Hue} from '../styles/colors';
import {RADII, SPACING} from '../styles/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';

type Props = {text: string; hue: Hue};

/** One line that explains a limit. */
export function Notice({text, hue}: Props): ReactElement {
    const {scale, gap} = useScreenSize();

    return (
        <View style={[styles.notice, {paddingVertical: gap * 0.75, backgroundColor: HUES[hue].tint}]}>
            <Icon name="circle-info" size={18 * scale} color={HUES[hue].text} />
            <AppText variant="label" color={HUES[hue].text}>
                {text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.small,
        paddingHorizontal: SPACING.medium,
        borderRadius: RADII.small,
    },
});
