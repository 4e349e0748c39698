import {type ReactElement, useDeferredValue} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import type {Question} from '../../entities/Question';
import {getFoodIds} from '../../rules/questions';
import type {RootState} from '../../store/createStore';
import {useAppSelector} from '../../store/hooks';
import {selectLiveSession} from '../../store/sessionSelectors';
import {FoodImage} from '../FoodImage';

function selectNextQuestion(state: RootState): Question | undefined {
    const {questions, questionIndex} = selectLiveSession(state);
    return questions.at(questionIndex + 1);
}

/**
 * Mounts the next question's images invisibly, which fills Android's image cache. iOS caches no bundled WebP, so there
 * it renders nothing.
 */
export function NextImagesPreloader(): ReactElement | null {
    const imageStyle = useAppSelector(state => selectLiveSession(state).imageStyle);
    const nextQuestion = useDeferredValue(useAppSelector(selectNextQuestion));
    const foodIds = nextQuestion ? getFoodIds(nextQuestion) : [];

    if (Platform.OS === 'ios') {
        return null;
    }
    return (
        <View style={styles.hidden}>
            {foodIds.map(foodId => (
                <FoodImage key={foodId} foodId={foodId} variant={imageStyle} size={1} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    hidden: {position: 'absolute', opacity: 0, pointerEvents: 'none'},
});
