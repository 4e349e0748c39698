import {useTranslation} from 'react-i18next';
import type {SessionResult} from '../../../entities/SessionResult';
import type {LevelOutcome} from './levelOutcome';

const HEADLINE_KEYS_BY_STAR_COUNT = [
    'result.headline.noStar',
    'result.headline.oneStar',
    'result.headline.twoStars',
    'result.headline.threeStars',
] as const;

type ResultMessage = {headline: string; detail?: string};

export function useResultMessage(result: SessionResult, levelOutcome: LevelOutcome | null): ResultMessage {
    const {t} = useTranslation();
    const headline = t(HEADLINE_KEYS_BY_STAR_COUNT[result.starCount]);

    switch (levelOutcome?.kind) {
        case 'failed':
            return {
                headline: t('result.headline.levelFailed'),
                detail: t('levels.passHint', {passCount: levelOutcome.passCount}),
            };
        case 'cleared':
            return {headline: t('result.levelCleared', {number: levelOutcome.level.number})};
        case 'trackComplete':
            return {
                headline: t(`levels.trackComplete.${levelOutcome.level.track}`),
                detail: t('levels.allCleared', {levelCount: levelOutcome.level.number}),
            };
    }
    if (result.starCount === 0) {
        return {headline, detail: t('result.noStarDetail')};
    }
    return result.missedFoodIds.length === 0 ? {headline, detail: t('result.noMisses')} : {headline};
}
