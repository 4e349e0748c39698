import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Star} from '../../components/graphics/Star';
import {Pill} from '../../components/Pill';
import type {LevelProgress} from '../../entities/LevelProgress';
import {useScreenSize} from '../../hooks/useScreenSize';
import {MAX_STAR_COUNT} from '../../rules/scoring';

export function StarTotal({records}: {records: LevelProgress[]}): ReactElement {
    const {t} = useTranslation();
    const {scale} = useScreenSize();
    const starCount = records.reduce((sum, record) => sum + record.bestStars, 0);
    const maxStarCount = records.length * MAX_STAR_COUNT;

    return (
        <Pill label={t('levels.starTotal', {starCount, maxStarCount})}>
            <Star size={24 * scale} isEarned />
            <AppText variant="section">
                {starCount} / {maxStarCount}
            </AppText>
        </Pill>
    );
}
