import {useTranslation} from 'react-i18next';
import {getCategory} from '../data/categories';
import type {CategoryId} from '../entities/Category';
import {useAppSelector} from '../store/hooks';
import {type CategoryProgress, selectCategoryProgress} from '../store/learningSelectors';
import {selectUiLanguage} from '../store/profileSelectors';

type CategorySummary = CategoryProgress & {
    /** The name in the UI language. */
    name: string;
    /** The name and both counts, for a screen reader. */
    label: string;
};

export function useCategorySummary(categoryId: CategoryId): CategorySummary {
    const {t} = useTranslation();
    const uiLanguage = useAppSelector(selectUiLanguage);
    const progress = useAppSelector(state => selectCategoryProgress(state, categoryId));
    const name = getCategory(categoryId).names[uiLanguage];

    return {...progress, name, label: `${name}, ${t('learn.learnedCount', progress)}`};
}
