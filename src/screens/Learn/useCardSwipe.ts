import {useEffect} from 'react';
import {Animated, useAnimatedValue} from 'react-native';
import {Gesture, type PanGesture} from 'react-native-gesture-handler';
import {EASE_OUT} from '../../hooks/useTimedValue';
import {getSwipeTargetIndex, type Pager} from '../../rules/cardSwipe';

const ACTIVATION_DISTANCE = 12;
const SNAP_TIMING = {duration: 260, easing: EASE_OUT, useNativeDriver: true};
/** How far the first and the last card follow a drag past the end, as a fraction of a page. */
const MAX_OVERSCROLL = 0.12;

type CardSwipe = {
    /** The index of the centred card; it is fractional during a swipe. */
    position: Animated.Value;
    swipeGesture: PanGesture;
};

function snapToIndex(position: Animated.Value, index: number): void {
    Animated.timing(position, {...SNAP_TIMING, toValue: index}).start();
}

export function useCardSwipe(pager: Pager, onIndexChange: (index: number) => void): CardSwipe {
    const {index, pageCount, pageWidth} = pager;
    const position = useAnimatedValue(index);

    useEffect(() => snapToIndex(position, index), [position, index]);

    const swipeGesture = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({translationX}) => {
            const draggedPosition = index - translationX / pageWidth;
            position.setValue(Math.min(Math.max(draggedPosition, -MAX_OVERSCROLL), pageCount - 1 + MAX_OVERSCROLL));
        })
        .onEnd((swipe, isCompleted) => {
            const targetIndex = isCompleted ? getSwipeTargetIndex(pager, swipe) : index;
            if (targetIndex === index) {
                snapToIndex(position, index);
            } else {
                onIndexChange(targetIndex);
            }
        });

    return {position, swipeGesture};
}
