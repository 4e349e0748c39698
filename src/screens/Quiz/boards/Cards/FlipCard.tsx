import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import {PopIn, STAGGER_MS} from '../../../../components/motion/PopIn';
import {Reaction} from '../../../../components/motion/Reaction';
import {useOptionLabel} from '../../../../components/play/useOptionLabel';
import type {ImageStyle} from '../../../../entities/ImageStyle';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {useGuardedPress} from '../../../../hooks/useGuardedPress';
import {getRectStyle, type Rect} from '../Puzzle/geometry';
import {CardSides, IsFaceUpContext} from './CardSides';

type Props = {
    cardIndex: number;
    foodId: string;
    imageStyle: ImageStyle;
    rect: Rect;
    /** Starts the flip. `isFlipped` and `isMatched` are deferred, and follow one render later. */
    isFaceUp: boolean;
    /** Face up in the current turn. */
    isFlipped: boolean;
    isMatched: boolean;
    onFlip: (cardIndex: number) => void;
};

export const FlipCard = memo((props: Props): ReactElement => {
    const {cardIndex, foodId, imageStyle, rect, isFaceUp, isFlipped, isMatched, onFlip} = props;
    const {t} = useTranslation();
    const faceLabel = useOptionLabel({foodId, optionIndex: cardIndex, state: isMatched ? 'correct' : 'idle'});
    const handlePress = useGuardedPress(() => onFlip(cardIndex));
    const deferredIsFaceUp = isFlipped || isMatched;

    useAnnouncement(isFlipped ? faceLabel : null);

    return (
        <IsFaceUpContext value={isFaceUp}>
            <PopIn delayMs={cardIndex * STAGGER_MS} style={getRectStyle(rect)}>
                <Reaction outcome={isMatched ? 'correct' : null} style={styles.filled}>
                    <Pressable
                        testID={`card-${cardIndex}`}
                        role="button"
                        aria-label={deferredIsFaceUp ? faceLabel : t('puzzle.cards.card', {number: cardIndex + 1})}
                        disabled={isFaceUp && deferredIsFaceUp}
                        onPress={handlePress}
                        style={styles.filled}>
                        {({pressed}) => (
                            <CardSides
                                foodId={foodId}
                                imageStyle={imageStyle}
                                cardWidth={rect.width}
                                isMatched={isMatched}
                                isPressed={pressed}
                            />
                        )}
                    </Pressable>
                </Reaction>
            </PopIn>
        </IsFaceUpContext>
    );
});

const styles = StyleSheet.create({
    filled: {flex: 1},
});
