import {useTranslation} from 'react-i18next';
import {getOptionOutcome, type OptionState} from './optionState';

/** An option's accessibility label: its name, followed by its outcome once it has one. */
export function useOptionLabel(name: string, state: OptionState): string {
    const {t} = useTranslation();
    const outcome = getOptionOutcome(state);
    return outcome ? t(`play.option.${outcome}`, {name}) : name;
}
