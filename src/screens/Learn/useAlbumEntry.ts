import {useTranslation} from 'react-i18next';
import type {ImageStyle} from '../../entities/ImageStyle';
import {useFoodLabels} from '../../hooks/useFoodLabels';
import type {Phrase} from '../../hooks/useSpeech';
import {useAppSelector} from '../../store/hooks';
import {selectLearnedFoodIds} from '../../store/learningSelectors';
import {selectProfile} from '../../store/profileSelectors';

type AlbumEntry = {
    name: Phrase;
    romanization?: string;
    /** The name and whether the food is learned, for a screen reader. */
    label: string;
    imageStyle: ImageStyle;
    isLearned: boolean;
};

/** What a food's album tile and its card both show. */
export function useAlbumEntry(foodId: string): AlbumEntry {
    const {t} = useTranslation();
    const imageStyle = useAppSelector(state => selectProfile(state).imageStyle);
    const isLearned = useAppSelector(state => selectLearnedFoodIds(state).has(foodId));
    const getFoodLabels = useFoodLabels();
    const {name, romanization} = getFoodLabels(foodId);

    const label = isLearned ? t('learn.learnedFood', {name: name.text}) : name.text;
    return {name, romanization, label, imageStyle, isLearned};
}
