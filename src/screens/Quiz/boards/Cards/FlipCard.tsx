import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, Pressable, StyleSheet} from 'react-native';
import {Card} from '../../../../components/Card';
import {PopIn, STAGGER_MS} from '../../../../components/motion/PopIn';
import {Reaction} from '../../../../components/motion/Reaction';
import {OptionPicture} from '../../../../components/play/OptionPicture';
import {OPTION_APPEARANCES} from '../../../../components/play/optionState';
import {useOptionLabel} from '../../../../components/play/useOptionLabel';
import type {ImageStyle} from '../../../../entities/ImageStyle';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {useGuardedPress} from '../../../../hooks/useGuardedPress';
import {getRectStyle, type Rect} from '../Puzzle/geometry';
import {CardBackPattern} from './CardBackPattern';
import {useFlipStyles} from './useFlipStyles';

type Props = {
    cardIndex: number;
    foodId: string;
    imageStyle: ImageStyle;
    rect: Rect;
    /** Face up in the current turn. */
    isFlipped: boolean;
    isMatched: boolean;
    onFlip: () => void;
};

export function FlipCard({cardIndex, foodId, imageStyle, rect, isFlipped, isMatched, onFlip}: Props): ReactElement {
    const {t} = useTranslation();
    const isFaceUp = isFlipped || isMatched;
    const faceState = isMatched ? 'correct' : 'idle';
    const faceLabel = useOptionLabel({foodId, optionIndex: cardIndex, state: faceState});
    const {backStyle, faceStyle} = useFlipStyles(isFaceUp);
    const handlePress = useGuardedPress(onFlip);

    useAnnouncement(isFlipped ? faceLabel : null);

    return (
        <PopIn delayMs={cardIndex * STAGGER_MS} style={getRectStyle(rect)}>
            <Pressable
                testID={`card-${cardIndex}`}
                role="button"
                aria-label={isFaceUp ? faceLabel : t('puzzle.cards.card', {number: cardIndex + 1})}
                disabled={isFaceUp}
                onPress={handlePress}
                style={styles.filled}>
                {({pressed}) => (
                    <Reaction outcome={isMatched ? 'correct' : null} style={styles.filled}>
                        <Animated.View style={[StyleSheet.absoluteFill, backStyle]}>
                            <Card variant="solid" hue="blue" isPressed={pressed} style={styles.filled}>
                                <CardBackPattern cardWidth={rect.width} />
                            </Card>
                        </Animated.View>
                        <Animated.View style={[StyleSheet.absoluteFill, faceStyle]}>
                            <Card {...OPTION_APPEARANCES[faceState]} style={styles.filled}>
                                <OptionPicture foodId={foodId} imageStyle={imageStyle} state="idle" />
                            </Card>
                        </Animated.View>
                    </Reaction>
                )}
            </Pressable>
        </PopIn>
    );
}

const styles = StyleSheet.create({
    filled: {flex: 1},
});
