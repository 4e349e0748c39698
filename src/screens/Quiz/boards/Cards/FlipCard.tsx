import {memo, type ReactElement} from 'react';
import {Animated, StyleSheet} from 'react-native';
import type {ImageStyle} from '../../../../entities/ImageStyle';
import {CardBack, IsFaceUpContext} from './CardBack';
import {CardButton, type CardButtonProps} from './CardButton';
import {CardFace} from './CardFace';
import {useFlipStyles} from './useFlipStyles';

type Props = CardButtonProps & {
    imageStyle: ImageStyle;
    /** Starts the flip. `isFlipped` and `isMatched` are deferred, and follow one render later. */
    isFaceUp: boolean;
};

/**
 * The back and the face of a card, which turn over together. Each side draws its edge as a bottom border, because two
 * Cards for each of ten cards would add enough views to slow every frame.
 */
export const FlipCard = memo((props: Props): ReactElement => {
    const {cardIndex, foodId, imageStyle, rect, isFaceUp, isFlipped, isMatched, onFlip} = props;
    const {cardStyle, backStyle, faceStyle} = useFlipStyles(isFaceUp);

    return (
        <IsFaceUpContext value={isFaceUp}>
            <CardButton
                cardIndex={cardIndex}
                foodId={foodId}
                rect={rect}
                isFlipped={isFlipped}
                isMatched={isMatched}
                onFlip={onFlip}>
                <Animated.View style={[styles.card, cardStyle]}>
                    <Animated.View style={[StyleSheet.absoluteFill, backStyle]}>
                        <CardBack cardWidth={rect.width} />
                    </Animated.View>
                    <CardFace foodId={foodId} imageStyle={imageStyle} isMatched={isMatched} style={faceStyle} />
                </Animated.View>
            </CardButton>
        </IsFaceUpContext>
    );
});

const styles = StyleSheet.create({
    card: {flex: 1, pointerEvents: 'none'},
});
