import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {MeasuredView} from '../../components/MeasuredView';
import {PressableCard} from '../../components/PressableCard';
import {useScreenSize} from '../../hooks/useScreenSize';
import {COLORS, type Hue} from '../../styles/colors';

type Props = {
    title: string;
    caption: string;
    hue: Hue;
    renderArt: (size: number) => ReactElement;
    onPress: () => void;
};

export function HomeTile({title, caption, hue, renderArt, onPress}: Props): ReactElement {
    const {gap} = useScreenSize();

    return (
        <PressableCard
            label={`${title}, ${caption}`}
            variant="tint"
            hue={hue}
            onPress={onPress}
            style={styles.tile}
            faceStyle={{padding: gap}}>
            <AppText variant="section" numberOfLines={2}>
                {title}
            </AppText>
            <AppText variant="caption" color={COLORS.secondaryText} numberOfLines={1}>
                {caption}
            </AppText>
            <MeasuredView>
                {({height}) => {
                    const size = height + 2 * gap;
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
