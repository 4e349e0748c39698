import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useCategorySummary} from '../../hooks/useCategorySummary';
import type {ScreenProps} from '../../navigation/routes';
import {useNavigator} from '../../navigation/useNavigator';
import {AlbumGrid} from './AlbumGrid';

export function AlbumScreen({categoryId}: ScreenProps<'Learn/Album'>): ReactElement {
    const {t} = useTranslation();
    const navigator = useNavigator();
    const {name} = useCategorySummary(categoryId);

    function openSetup(): void {
        navigator.pushScreen({name: 'Quiz/Setup', modeId: 'whatIsThis', initialCategoryId: categoryId});
    }

    return (
        <Screen>
            <ScreenHeader title={name} />
            <AlbumGrid categoryId={categoryId} />
            <Button label={t('learn.quizCategory')} icon="play" hue="green" onPress={openSetup} />
        </Screen>
    );
}
