import {useTranslation} from 'react-i18next';
import {useFoodLabels} from '../../hooks/useFoodLabels';
import {useOutcomeLabel} from '../../hooks/useOutcomeLabel';
import {getOptionOutcome, type OptionState} from './optionState';

type Options = {
    foodId: string;
    optionIndex: number;
    state: OptionState;
    /** In Find the Photo, a label with the food's name would give the answer away. */
    isNameHidden?: boolean;
};

/** An option's accessibility label: its name, followed by its outcome once it has one. */
export function useOptionLabel({foodId, optionIndex, state, isNameHidden}: Options): string {
    const {t} = useTranslation();
    const getFoodLabels = useFoodLabels();
    const name = isNameHidden ? t('play.pictureNumber', {number: optionIndex + 1}) : getFoodLabels(foodId).name.text;
    return useOutcomeLabel(name, getOptionOutcome(state));
}
