import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LearnedBadge} from '../../../components/graphics/LearnedBadge';
import {Star} from '../../../components/graphics/Star';
import {Grid} from '../../../components/Grid';
import {IconBadge} from '../../../components/IconBadge';
import {StatCard} from '../../../components/StatCard';
import {FOODS} from '../../../data/foods';
import {LEVELS} from '../../../data/levels';
import {useScreenSize} from '../../../hooks/useScreenSize';
import {getAccuracyPercent} from '../../../rules/learning';
import {useAppSelector} from '../../../store/hooks';
import {selectLearnedFoodIds} from '../../../store/learningSelectors';
import {selectClearedLevelCount, selectFoodStats} from '../../../store/progressSelectors';

type StatTexts = {value: string; caption: string; label: string};

export function ProgressSummary(): ReactElement {
    const {t} = useTranslation();
    const iconSize = 28 * useScreenSize().scale;
    const learnedCount = useAppSelector(selectLearnedFoodIds).size;
    const clearedCount = useAppSelector(selectClearedLevelCount);
    const foodStats = useAppSelector(selectFoodStats);
    const accuracy = t('progress.percent', {percent: getAccuracyPercent(foodStats)});

    function getFractionTexts(caption: string, value: number, total: number): StatTexts {
        return {value: `${value} / ${total}`, caption, label: `${caption}, ${t('progress.fraction', {value, total})}`};
    }

    return (
        <Grid columnCount={1}>
            <StatCard
                icon={<LearnedBadge size={iconSize * 1.3} />}
                hue="green"
                {...getFractionTexts(t('progress.foodsLearned'), learnedCount, FOODS.length)}
            />
            <Grid columnCount={2}>
                <StatCard
                    icon={<IconBadge icon="bullseye" hue="blue" size={iconSize} />}
                    hue="blue"
                    value={accuracy}
                    caption={t('progress.accuracy')}
                    label={`${t('progress.accuracy')}, ${accuracy}`}
                />
                <StatCard
                    icon={<Star size={iconSize} isEarned />}
                    hue="yellow"
                    {...getFractionTexts(t('progress.levelsCleared'), clearedCount, LEVELS.length)}
                />
            </Grid>
        </Grid>
    );
}
