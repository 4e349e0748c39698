import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CoinBalance} from '../../../components/CoinBalance';
import {Coin} from '../../../components/graphics/Coin';
import {PillButton} from '../../../components/PillButton';
import {useScreenSize} from '../../../hooks/useScreenSize';
import {HINT_COST} from '../../../rules/scoring';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectCanBuyHint} from '../../../store/sessionSelectors';
import {buyHint} from '../../../store/sessionThunks';
import {useFooterHeight} from '../boards/useFooterHeight';

/** The feedback banner covers the bar, and its group line needs at least this height. */
const GROUP_FOOTER_HEIGHT = 66;

export function HintBar({hasGroupFeedback}: {hasGroupFeedback: boolean}): ReactElement {
    const {t} = useTranslation();
    const dispatch = useAppDispatch();
    const {scale} = useScreenSize();
    const minHeight = Math.max(useFooterHeight(), hasGroupFeedback ? GROUP_FOOTER_HEIGHT : 0);
    const canBuyHint = useAppSelector(selectCanBuyHint);

    return (
        <View style={[styles.bar, {minHeight}]}>
            <CoinBalance />
            <PillButton
                text={t('play.hint')}
                label={t('play.hintLabel', {cost: HINT_COST})}
                icon="lightbulb"
                hue="yellow"
                isDisabled={!canBuyHint}
                onPress={() => dispatch(buyHint())}>
                <Coin size={22 * scale} />
                <AppText variant="section">{HINT_COST}</AppText>
            </PillButton>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
});
