import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MissedFoodList} from '../../../components/MissedFoodList';
import {Notice} from '../../../components/Notice';
import {Section} from '../../../components/Section';
import {getMissCount, getMostMissedStats} from '../../../rules/learning';
import {useAppSelector} from '../../../store/hooks';
import {selectProfile} from '../../../store/profileSelectors';
import {selectFoodStats} from '../../../store/progressSelectors';
import {Explanation} from '../Explanation';

export function MostMissedSection(): ReactElement {
    const {t} = useTranslation();
    const {imageStyle} = useAppSelector(selectProfile);
    const stats = getMostMissedStats(useAppSelector(selectFoodStats));
    const foodIds = stats.map(stat => stat.foodId);
    const captions = stats.map(stat =>
        t('progress.missCount', {missCount: getMissCount(stat), answerCount: stat.seen}),
    );

    return (
        <Section title={t('progress.mostMissed')}>
            {stats.length > 0 ? (
                <>
                    <MissedFoodList foodIds={foodIds} imageStyle={imageStyle} captions={captions} />
                    <Explanation text={t('progress.reviewHint')} />
                </>
            ) : (
                <Notice hue="green" text={t('progress.noMisses')} />
            )}
        </Section>
    );
}
