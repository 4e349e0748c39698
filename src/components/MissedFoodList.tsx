import type {ReactElement} from 'react';
import type {ImageStyle} from '../entities/ImageStyle';
import {useNavigator} from '../navigation/useNavigator';
import {FoodRow} from './FoodRow';
import {Panel} from './Panel';

type Props = {
    foodIds: string[];
    imageStyle: ImageStyle;
    /** One per food, in the order of `foodIds`. */
    captions?: string[];
};

/** Each row opens the learning cards on just these foods. */
export function MissedFoodList({foodIds, imageStyle, captions}: Props): ReactElement {
    const navigator = useNavigator();

    return (
        <Panel>
            {foodIds.map((foodId, foodIndex) => (
                <FoodRow
                    key={foodId}
                    foodId={foodId}
                    imageStyle={imageStyle}
                    caption={captions?.[foodIndex]}
                    onPress={() =>
                        navigator.pushScreen({name: 'Learn/Cards', foodIds, initialIndex: foodIndex, categoryId: null})
                    }
                />
            ))}
        </Panel>
    );
}
