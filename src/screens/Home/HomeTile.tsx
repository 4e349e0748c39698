import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {MeasuredView} from '../../components/MeasuredView';
import {PressableCard} from '../../components/PressableCard';
import {useScreenSize} from '../../hooks/useScreenSize';
import {COLORS, type Hue} from '../../styles/colors';
import {SPACING} from '../../styles/metrics';

/** The art's side as a fraction of the tile's shorter side. */
const ART_RATIOS = {compact: 0.56, regular: 0.64, tablet: 0.86};

type Props = {
    title: string;
    caption: string;
    hue: Hue;
    renderArt: (size: number) => ReactElement;
    onPress: () => void;
};

export function HomeTile({title, caption, hue, renderArt, onPress}: Props): ReactElement {
    const {sizeClass, gap} = useScreenSize();

    return (
        <PressableCard
            label={`${title}, ${caption}`}
            variant="tint"
            hue={hue}
            onPress={onPress}
            style={styles.tile}
            faceStyle={{padding: gap}}>
            <MeasuredView style={StyleSheet.absoluteFill}>
                {({width, height}) => {
                    const size = Math.min(width, height) * ART_RATIOS[sizeClass];
                    return <View style={[styles.art, {width: size, height: size}]}>{renderArt(size)}</View>;
                }}
            </MeasuredView>
            <AppText variant="section" numberOfLines={2} style={sizeClass === 'tablet' && styles.besideArt}>
                {title}
            </AppText>
            <AppText variant="caption" color={COLORS.secondaryText} numberOfLines={1}>
                {caption}
            </AppText>
        </PressableCard>
    );
}

const styles = StyleSheet.create({
    tile: {flex: 1},
    art: {position: 'absolute', right: SPACING.tiny, bottom: 0, alignItems: 'center', justifyContent: 'center'},
    besideArt: {maxWidth: '60%'},
});
