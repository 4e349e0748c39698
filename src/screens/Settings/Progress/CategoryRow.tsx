import type {ReactElement} from 'react';
import {CategoryProgressBar} from '../../../components/CategoryProgressBar';
import {FoodImage} from '../../../components/FoodImage';
import {getCategory} from '../../../data/categories';
import type {CategoryId} from '../../../entities/Category';
import {useCategorySummary} from '../../../hooks/useCategorySummary';
import {useScreenSize} from '../../../hooks/useScreenSize';
import {ListRow} from '../rows/ListRow';

export function CategoryRow({categoryId}: {categoryId: CategoryId}): ReactElement {
    const {scale} = useScreenSize();
    const {name, label} = useCategorySummary(categoryId);

    return (
        <ListRow accessible aria-label={label}>
            <FoodImage foodId={getCategory(categoryId).iconFoodId} variant="toy" size={60 * scale} />
            <CategoryProgressBar categoryId={categoryId} title={name} titleVariant="body" />
        </ListRow>
    );
}
