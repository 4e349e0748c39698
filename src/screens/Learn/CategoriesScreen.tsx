import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollArea} from '../../components/ScrollArea';
import {CATEGORY_IDS} from '../../entities/Category';
import {CategoryTile} from './CategoryTile';

export function CategoriesScreen(): ReactElement {
    const {t} = useTranslation();

    return (
        <Screen>
            <ScreenHeader title={t('home.learn')} />
            <ScrollArea extendsToBottom>
                {CATEGORY_IDS.map(categoryId => (
                    <CategoryTile key={categoryId} categoryId={categoryId} />
                ))}
            </ScrollArea>
        </Screen>
    );
}
