import type {ReactElement} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {Card} from '../../../../components/Card';
import {OptionPicture} from '../../../../components/play/OptionPicture';
import type {ImageStyle} from '../../../../entities/ImageStyle';
import {CardBackPattern} from './CardBackPattern';
import {useFlipStyles} from './useFlipStyles';

type Props = {
    foodId: string;
    imageStyle: ImageStyle;
    cardWidth: number;
    isFaceUp: boolean;
    isMatched: boolean;
    isPressed: boolean;
};

/** The back and the face of a card, which turn over together. They fill their parent. */
export function CardSides({foodId, imageStyle, cardWidth, isFaceUp, isMatched, isPressed}: Props): ReactElement {
    const {cardStyle, backStyle, faceStyle} = useFlipStyles(isFaceUp);

    return (
        <Animated.View style={[styles.card, cardStyle]}>
            <Animated.View style={[StyleSheet.absoluteFill, backStyle]}>
                <Card variant="solid" hue="blue" isPressed={isPressed} style={styles.side}>
                    <CardBackPattern cardWidth={cardWidth} />
                </Card>
            </Animated.View>
            <Animated.View style={[StyleSheet.absoluteFill, faceStyle]}>
                <Card variant={isMatched ? 'outlined' : 'plain'} hue="green" style={styles.side}>
                    <OptionPicture foodId={foodId} imageStyle={imageStyle} state="idle" />
                </Card>
            </Animated.View>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    card: {flex: 1, pointerEvents: 'none'},
    side: {flex: 1},
});
