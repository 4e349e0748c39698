import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CloseUpImage} from '../../../components/CloseUpImage';
import {FoodImage} from '../../../components/FoodImage';
import {Icon} from '../../../components/Icon';
import type {ModeId} from '../../../entities/QuizMode';
import {useScreenSize} from '../../../hooks/useScreenSize';
import {HUES} from '../../../styles/colors';
import {MAX_CONTENT_WIDTH, RADII} from '../../../styles/metrics';
import {type Layer, MODE_ILLUSTRATIONS} from './modeIllustrations';

/** The illustration's width as a fraction of the screen's, in a grid of three tiles per row. */
const WIDTH_RATIO = 0.24;
const HEIGHT_PERCENT = 84;

function renderContent(layer: Layer, unit: number): ReactElement {
    const size = layer.size * unit;
    switch (layer.kind) {
        case 'food':
            return <FoodImage foodId={layer.foodId} variant={layer.variant ?? 'toy'} size={size} />;
        case 'closeUp':
            return <CloseUpImage foodId={layer.foodId} imageStyle="realistic" size={size} isRevealed={false} />;
        case 'icon':
            return <Icon name={layer.icon} size={size} color={layer.color} />;
        case 'text':
            return (
                <AppText
                    variant="title"
                    language="en"
                    color={layer.color}
                    allowFontScaling={false}
                    style={{fontSize: size}}>
                    {layer.text}
                </AppText>
            );
        case 'box':
            return (
                <View
                    style={{
                        width: size,
                        height: layer.height * unit,
                        borderRadius: 9 * unit,
                        backgroundColor: layer.color,
                    }}
                />
            );
    }
}

export function ModeIllustration({modeId}: {modeId: ModeId}): ReactElement {
    const {width} = useScreenSize();
    const unit = (Math.min(width, MAX_CONTENT_WIDTH) * WIDTH_RATIO) / 100;
    const {hue, layers} = MODE_ILLUSTRATIONS[modeId];

    return (
        <View aria-hidden style={[styles.panel, {height: HEIGHT_PERCENT * unit, backgroundColor: HUES[hue].tint}]}>
            {layers.map((layer, layerIndex) => {
                const {x, y, angleDegrees = 0} = layer;
                const transform = [{translateX: x * unit}, {translateY: y * unit}, {rotate: `${angleDegrees}deg`}];
                return (
                    <View key={layerIndex} style={[styles.layer, {transform}]}>
                        {renderContent(layer, unit)}
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    panel: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: RADII.small},
    layer: {position: 'absolute'},
});
