import {createContext, type ReactElement, useContext} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {Card} from '../../../../components/Card';
import {OptionPicture} from '../../../../components/play/OptionPicture';
import type {ImageStyle} from '../../../../entities/ImageStyle';
import {HUES} from '../../../../styles/colors';
import {CardBackPattern} from './CardBackPattern';
import {useFlipStyles} from './useFlipStyles';

/** Starts a flip without rendering the animated views around the card. */
export const IsFaceUpContext = createContext(false);

type Props = {
    foodId: string;
    imageStyle: ImageStyle;
    cardWidth: number;
    isMatched: boolean;
    isPressed: boolean;
};

/** The back and the face of a card, which turn over together. They fill their parent. */
export function CardSides({foodId, imageStyle, cardWidth, isMatched, isPressed}: Props): ReactElement {
    const isFaceUp = useContext(IsFaceUpContext);
    const {cardStyle, backStyle, faceStyle} = useFlipStyles(isFaceUp);

    return (
        <Animated.View style={[styles.card, cardStyle]}>
            <Animated.View style={[StyleSheet.absoluteFill, backStyle]}>
                <Card
                    variant="solid"
                    hue="blue"
                    isPressed={isPressed}
                    style={styles.side}
                    faceStyle={isFaceUp && styles.shadedBack}>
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
    // The response in a tap's first frame, in which the card has barely turned.
    shadedBack: {backgroundColor: HUES.blue.edge},
});
