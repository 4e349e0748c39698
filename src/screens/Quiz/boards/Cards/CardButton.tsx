import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import {PopIn, STAGGER_MS} from '../../../../components/motion/PopIn';
import {Reaction} from '../../../../components/motion/Reaction';
import {useOptionLabel} from '../../../../components/play/useOptionLabel';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {useGuardedPress} from '../../../../hooks/useGuardedPress';
import {EDGE_HEIGHT} from '../../../../styles/metrics';
import {getRectStyle, type Rect} from '../Puzzle/geometry';

export type CardButtonProps = {
    cardIndex: number;
    foodId: string;
    rect: Rect;
    /** Face up in the current turn. It is deferred, so disabling on it could lose a tap as the card turns back. */
    isFlipped: boolean;
    isMatched: boolean;
    onFlip: (cardIndex: number) => void;
};

/** A card's position, label and touch target, with its entrance and its bounce on a match. */
export function CardButton(props: CardButtonProps & {children: ReactNode}): ReactElement {
    const {cardIndex, foodId, rect, isFlipped, isMatched, onFlip, children} = props;
    const {t} = useTranslation();
    const faceLabel = useOptionLabel({foodId, optionIndex: cardIndex, state: isMatched ? 'correct' : 'idle'});
    const handlePress = useGuardedPress(() => onFlip(cardIndex));

    useAnnouncement(isFlipped ? faceLabel : null);

    return (
        <PopIn delayMs={cardIndex * STAGGER_MS} style={getRectStyle(rect)}>
            <Reaction outcome={isMatched ? 'correct' : null} style={styles.filled}>
                <Pressable
                    testID={`card-${cardIndex}`}
                    role="button"
                    aria-label={isFlipped || isMatched ? faceLabel : t('puzzle.cards.card', {number: cardIndex + 1})}
                    aria-selected={isFlipped}
                    disabled={isMatched}
                    onPress={handlePress}
                    style={({pressed}) => [styles.filled, pressed && !isFlipped && styles.pressed]}>
                    {children}
                </Pressable>
            </Reaction>
        </PopIn>
    );
}

const styles = StyleSheet.create({
    filled: {flex: 1},
    pressed: {transform: [{translateY: EDGE_HEIGHT}]},
});
