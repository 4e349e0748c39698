import type {ReactElement} from 'react';
import type {ImageStyle} from '../entities/ImageStyle';
import {useNavigator} from '../navigation/useNavigator';
import {FoodRow} from './FoodRow';
import {Panel} from './Panel';

type Props = {foodIds: string[]; imageStyle: ImageStyle};

/** Each row opens the learning cards on just these foods. */
export function MissedFoodList({foodIds, imageStyle}: Props): ReactElement {
    const navigator = useNavigator();

    return (
        <Panel>
            {foodIds.map((foodId, foodIndex) => (
                <FoodRow
                    key={foodId}
                    foodId={foodId}
                    imageStyle={imageStyle}
                    onPress={() =>
                        navigator.pushScreen({name: 'Learn/Cards', foodIds, initialIndex: foodIndex, categoryId: null})
                    }
                />
            ))}
        </Panel>
    );
}
