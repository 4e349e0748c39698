import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getFoodIds} from '../../rules/questions';
import {useAppSelector} from '../../store/hooks';
import {selectLiveSession} from '../../store/sessionSelectors';
import {FoodImage} from '../FoodImage';

/** iOS decodes WebP asynchronously. Mounting the next question's images invisibly has them ready when it shows. */
export function NextImagesPreloader(): ReactElement {
    const imageStyle = useAppSelector(state => selectLiveSession(state).imageStyle);
    const nextQuestion = useAppSelector(state => {
        const {questions, questionIndex} = selectLiveSession(state);
        return questions.at(questionIndex + 1);
    });
    const foodIds = nextQuestion ? getFoodIds(nextQuestion) : [];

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
