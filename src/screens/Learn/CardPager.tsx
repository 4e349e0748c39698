import type {ReactElement} from 'react';
import {Animated, StyleSheet, View, type ViewStyle} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useIsReduceMotionEnabled} from '../../hooks/useAccessibility';
import {useScreenSize} from '../../hooks/useScreenSize';
import {useCardSwipe} from './useCardSwipe';

type Props = {
    foodIds: string[];
    index: number;
    onIndexChange: (index: number) => void;
    onLongPress: () => void;
    renderCard: (foodId: string) => ReactElement;
};

/** Mounts only the current card and its two neighbours. */
export function CardPager({foodIds, index, onIndexChange, onLongPress, renderCard}: Props): ReactElement {
    const {width} = useScreenSize();
    const isReduceMotionEnabled = useIsReduceMotionEnabled();
    const {position, swipeGesture} = useCardSwipe({index, pageCount: foodIds.length, pageWidth: width}, onIndexChange);
    const longPressGesture = Gesture.LongPress().runOnJS(true).onStart(onLongPress);

    function getMotionStyle(cardIndex: number): Animated.WithAnimatedObject<ViewStyle> {
        const inputRange = [cardIndex - 1, cardIndex, cardIndex + 1];
        return isReduceMotionEnabled
            ? {opacity: position.interpolate({inputRange, outputRange: [0, 1, 0], extrapolate: 'clamp'})}
            : {transform: [{translateX: position.interpolate({inputRange, outputRange: [width, 0, -width]})}]};
    }

    return (
        <GestureDetector gesture={Gesture.Race(swipeGesture, longPressGesture)}>
            <View testID="card-pager" style={styles.pager}>
                {foodIds.map(
                    (foodId, cardIndex) =>
                        Math.abs(cardIndex - index) <= 1 && (
                            <Animated.View
                                key={foodId}
                                aria-hidden={cardIndex !== index}
                                style={[
                                    StyleSheet.absoluteFill,
                                    cardIndex !== index && styles.inactive,
                                    getMotionStyle(cardIndex),
                                ]}>
                                {renderCard(foodId)}
                            </Animated.View>
                        ),
                )}
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    pager: {flex: 1},
    inactive: {pointerEvents: 'none'},
});
