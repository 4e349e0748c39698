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
import {selectTargetLanguage, selectUiLanguage} from '../../../store/profileSelectors';
import {selectCanBuyHint} from '../../../store/sessionSelectors';
import {buyHint} from '../../../store/sessionThunks';
import {useFooterHeight} from '../boards/useFooterHeight';

/** The feedback banner covers the bar. Where it can be higher than the bar, a margin keeps it off the options. */
const TWO_LINE_BANNER_HEIGHT = 50;
/** For the group's name, or for a translation that wraps. */
const EXTRA_LINE_HEIGHT = 16;

export function HintBar({hasGroupFeedback}: {hasGroupFeedback: boolean}): ReactElement {
    const {t} = useTranslation();
    const dispatch = useAppDispatch();
    const {scale} = useScreenSize();
    const hasTranslation = useAppSelector(state => selectTargetLanguage(state) !== selectUiLanguage(state));
    const extraLineCount = Number(hasGroupFeedback) + Number(hasTranslation);
    const minHeight = useFooterHeight();
    const marginTop = Math.max(0, TWO_LINE_BANNER_HEIGHT + extraLineCount * EXTRA_LINE_HEIGHT - minHeight);
    const canBuyHint = useAppSelector(selectCanBuyHint);

    return (
        <View style={[styles.bar, {minHeight, marginTop}]}>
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
