import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {getCategory} from '../../data/categories';
import type {ScreenProps} from '../../navigation/routes';
import {useAppSelector} from '../../store/hooks';
import {selectUiLanguage} from '../../store/profileSelectors';
import {CardControls} from './CardControls';
import {CardPager} from './CardPager';
import {FoodCard} from './FoodCard';
import {useCardNarration} from './useCardNarration';

export function CardsScreen({foodIds, initialIndex, categoryId}: ScreenProps<'Learn/Cards'>): ReactElement {
    const {t} = useTranslation();
    const uiLanguage = useAppSelector(selectUiLanguage);
    const [cardIndex, setCardIndex] = useState(initialIndex);
    const [showsAllLanguages, setShowsAllLanguages] = useState(false);
    const cardNumber = cardIndex + 1;
    const cardCount = foodIds.length;

    useCardNarration(foodIds[cardIndex]);

    function toggleLanguages(): void {
        setShowsAllLanguages(isShown => !isShown);
    }

    return (
        <Screen isFullWidth>
            <ScreenHeader title={categoryId === null ? t('learn.review') : getCategory(categoryId).names[uiLanguage]}>
                <AppText variant="section" aria-label={t('learn.cardPosition', {cardNumber, cardCount})}>
                    {`${cardNumber} / ${cardCount}`}
                </AppText>
            </ScreenHeader>
            <CardPager
                foodIds={foodIds}
                index={cardIndex}
                onIndexChange={setCardIndex}
                onLongPress={toggleLanguages}
                renderCard={foodId => (
                    <FoodCard
                        foodId={foodId}
                        showsAllLanguages={showsAllLanguages}
                        onToggleLanguages={toggleLanguages}
                    />
                )}
            />
            <CardControls foodIds={foodIds} index={cardIndex} onIndexChange={setCardIndex} />
        </Screen>
    );
}
