import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useScreenSize} from '../../hooks/useScreenSize';
import {Coin} from '../graphics/Coin';
import {Grid} from '../Grid';
import {IconBadge} from '../IconBadge';
import {StatCard} from '../StatCard';
import {useCountUp} from './useCountUp';

type Props = {correctCount: number; totalCount: number; coinsEarned: number};

export function ScoreSummary({correctCount, totalCount, coinsEarned}: Props): ReactElement {
    const {t} = useTranslation();
    const iconSize = 26 * useScreenSize().scale;
    const shownCoinCount = useCountUp(coinsEarned);

    return (
        <Grid columnCount={2}>
            <StatCard
                icon={<IconBadge icon="check" hue="green" size={iconSize} />}
                value={`${correctCount} / ${totalCount}`}
                caption={t('result.correct')}
                label={t('common.score', {correctCount, totalCount})}
                hue="green"
            />
            <StatCard
                icon={<Coin size={iconSize} />}
                value={`+${shownCoinCount}`}
                caption={t('result.coins')}
                label={t('result.coinsEarned', {count: coinsEarned})}
                hue="yellow"
            />
        </Grid>
    );
}
