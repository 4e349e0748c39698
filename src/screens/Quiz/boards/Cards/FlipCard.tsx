import {memo, type ReactElement} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {Card} from '../../../../components/Card';
import {OptionPicture} from '../../../../components/play/OptionPicture';
import type {ImageStyle} from '../../../../entities/ImageStyle';
import {CardBackPattern, IsFaceUpContext} from './CardBackPattern';
import {CardButton, type CardButtonProps} from './CardButton';
import {useFlipStyles} from './useFlipStyles';

type Props = CardButtonProps & {
    imageStyle: ImageStyle;
    /** Starts the flip. `isFlipped` and `isMatched` are deferred, and follow one render later. */
    isFaceUp: boolean;
};

/** The back and the face of a card, which turn over together. */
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
                        <Card variant="solid" hue="blue" style={styles.side}>
                            <CardBackPattern cardWidth={rect.width} />
                        </Card>
                    </Animated.View>
                    <Animated.View style={[StyleSheet.absoluteFill, faceStyle]}>
                        <Card variant={isMatched ? 'outlined' : 'plain'} hue="green" style={styles.side}>
                            <OptionPicture foodId={foodId} imageStyle={imageStyle} state="idle" />
                        </Card>
                    </Animated.View>
                </Animated.View>
            </CardButton>
        </IsFaceUpContext>
    );
});

const styles = StyleSheet.create({
    card: {flex: 1, pointerEvents: 'none'},
    side: {flex: 1},
});
