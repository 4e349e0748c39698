import {type ReactElement, type ReactNode, useId} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import {COLORS, type Hue, HUES} from '../styles/colors';
import {RADII} from '../styles/metrics';
import {MeasuredView} from './MeasuredView';
import {PopIn} from './motion/PopIn';

type Props = {
    hue: Hue;
    /** The accessibility label. In a question it must not name the food. */
    label: string;
    style?: StyleProp<ViewStyle>;
    /** Receives the side of the largest square that fits the panel. */
    children: (pictureSize: number) => ReactNode;
};

/** A tinted, softly lit panel that takes the free space of its parent; its picture scales in. */
export function PicturePanel({hue, label, style, children}: Props): ReactElement {
    const gradientId = useId();

    return (
        <View accessible role="img" aria-label={label} style={[styles.panel, {backgroundColor: HUES[hue].tint}, style]}>
            <Svg
                width="100%"
                height="100%"
                viewBox="0 0 100 100"
                preserveAspectRatio="none"
                style={StyleSheet.absoluteFill}>
                <Defs>
                    <RadialGradient id={gradientId}>
                        <Stop offset={0.35} stopColor={COLORS.surface} stopOpacity={0.95} />
                        <Stop offset={1} stopColor={COLORS.surface} stopOpacity={0} />
                    </RadialGradient>
                </Defs>
                <Rect width={100} height={100} fill={`url(#${gradientId})`} />
            </Svg>
            <MeasuredView>{({width, height}) => <PopIn>{children(Math.min(width, height))}</PopIn>}</MeasuredView>
        </View>
    );
}

const styles = StyleSheet.create({
    panel: {flex: 1, overflow: 'hidden', borderRadius: RADII.panel},
});
