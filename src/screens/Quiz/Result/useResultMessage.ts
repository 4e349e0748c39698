import {useTranslation} from 'react-i18next';
import type {SessionConfig} from '../../../entities/SessionConfig';
import type {SessionResult} from '../../../entities/SessionResult';

const HEADLINE_KEYS_BY_STAR_COUNT = [
    'result.headline.noStar',
    'result.headline.oneStar',
    'result.headline.twoStars',
    'result.headline.threeStars',
] as const;

export function useResultMessage(config: SessionConfig, result: SessionResult): {headline: string; detail?: string} {
    const {t} = useTranslation();
    const headline = t(HEADLINE_KEYS_BY_STAR_COUNT[result.starCount]);

    if (config.kind === 'level' && result.isLevelCleared) {
        return {headline: t('result.levelCleared', {number: config.number})};
    }
    if (result.starCount === 0) {
        return {headline, detail: t('result.keepPractising')};
    }
    return result.missedFoodIds.length === 0 ? {headline, detail: t('result.noMisses')} : {headline};
}
