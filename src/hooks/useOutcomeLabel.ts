import {useTranslation} from 'react-i18next';
import type {Outcome} from '../entities/Outcome';

/** An accessibility label: `name`, followed by `outcome` unless it is null. */
export function useOutcomeLabel(name: string, outcome: Outcome | null): string {
    const {t} = useTranslation();
    return outcome ? t(`play.option.${outcome}`, {name}) : name;
}
