import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useScreenSize} from '../hooks/useScreenSize';
import {useAppSelector} from '../store/hooks';
import {selectCoins} from '../store/profileSelectors';
import {AppText} from './AppText';
import {Coin} from './graphics/Coin';
import {Pill} from './Pill';

export function CoinBalance(): ReactElement {
    const {t} = useTranslation();
    const {scale} = useScreenSize();
    const coinCount = useAppSelector(selectCoins);

    return (
        <Pill label={t('common.coinCount', {count: coinCount})}>
            <Coin size={26 * scale} />
            <AppText variant="section">{coinCount}</AppText>
        </Pill>
    );
}
