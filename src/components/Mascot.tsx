import type {ReactElement} from 'react';
import {Animated} from 'react-native';
import {useOscillation} from '../hooks/useOscillation';
import {FoodImage} from './FoodImage';

export const MASCOT_FOOD_ID = 'strawberry';

const IDLE_PERIOD_MS = 2400;

/** The toy strawberry, idling. */
export function Mascot({size}: {size: number}): ReactElement {
    const oscillation = useOscillation(IDLE_PERIOD_MS);
    const translateY = oscillation.interpolate({inputRange: [0, 1], outputRange: [0, -size * 0.02]});
    const scaleY = oscillation.interpolate({inputRange: [0, 1], outputRange: [1, 1.04]});

    return (
        <Animated.View style={{transform: [{translateY}, {scaleY}]}}>
            <FoodImage foodId={MASCOT_FOOD_ID} variant="toy" size={size} />
        </Animated.View>
    );
}
