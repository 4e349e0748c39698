import {useTranslation} from 'react-i18next';

/** The accessibility label of a player's or team's score. */
export function useScoreLabel(name: string, score: number): string {
    const {t} = useTranslation();
    return `${name}, ${t('together.pointCount', {count: score})}`;
}
