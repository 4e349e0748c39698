import {getCategory} from '../../src/data/categories';
import type {CategoryId} from '../../src/entities/Category';
import type {PreviewPage} from './PreviewPage';

/** Opens a category's album from the category picker. */
export async function openAlbum(app: PreviewPage, categoryId: CategoryId) {
    const {uiLanguage} = await app.getRecord('profile');
    await app.tapButton(getCategory(categoryId).names[uiLanguage]);
}
