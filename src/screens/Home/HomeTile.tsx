import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {MeasuredView} from '../../components/MeasuredView';
import {PressableCard} from '../../components/PressableCard';
import {useScreenSize} from '../../hooks/useScreenSize';
import {COLORS, type Hue} from '../../styles/colors';

/** How much taller the art is than the space below the texts. */
const ART_OVERFLOWS = {compact: 10, regular: 16, tablet: 56};

type Props = {
    title: string;
    caption: string;
    hue: Hue;
    renderArt: (size: number) => ReactElement;
    onPress: () => void;
};

export function HomeTile({title, caption, hue, renderArt, onPress}: Props): ReactElement {
    const {sizeClass, gap} = useScreenSize();
    const isTablet = sizeClass === 'tablet';

    return (
        <PressableCard
            label={`${title}, ${caption}`}
            variant="tint"
            hue={hue}
            onPress={onPress}
            style={styles.tile}
            faceStyle={{padding: gap}}>
            <AppText variant={isTablet ? 'option' : 'section'} numberOfLines={2}>
                {title}
            </AppText>
            {sizeClass !== 'compact' && (
                <AppText variant={isTablet ? 'body' : 'caption'} color={COLORS.secondaryText} numberOfLines={1}>
                    {caption}
                </AppText>
            )}
            <MeasuredView>
                {({height}) => {
                    const size = height + ART_OVERFLOWS[sizeClass];
                    return (
                        <View style={[styles.art, {width: size, height: size, right: -gap / 2, bottom: -gap}]}>
                            {renderArt(size)}
                        </View>
                    );
                }}
            </MeasuredView>
        </PressableCard>
    );
}

const styles = StyleSheet.create({
    tile: {flex: 1},
    art: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
});
