import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {MissedFoodList} from '../../../components/MissedFoodList';
import {ResultBackdrop} from '../../../components/result/ResultBackdrop';
import {ScoreSummary} from '../../../components/result/ScoreSummary';
import {Screen} from '../../../components/Screen';
import {ScrollArea} from '../../../components/ScrollArea';
import {Section} from '../../../components/Section';
import {useResultAnnouncement} from '../../../hooks/useResultAnnouncement';
import {useScreenPadding} from '../../../hooks/useScreenPadding';
import {useScreenSize} from '../../../hooks/useScreenSize';
import {useSelectorSnapshot} from '../../../hooks/useSelectorSnapshot';
import {useNavigator} from '../../../navigation/useNavigator';
import {selectLiveSession, selectSessionResult} from '../../../store/sessionSelectors';
import {COLORS} from '../../../styles/colors';
import {getLevelOutcome} from './levelOutcome';
import {ResultActions} from './ResultActions';
import {ResultHero} from './ResultHero';
import {useResultMessage} from './useResultMessage';

const CONFETTI_MIN_STAR_COUNT = 2;
/** The hero's share of the screen height for 0, 1, 2 and more list rows: it takes the space that they leave. */
const HERO_HEIGHT_RATIOS = [0.52, 0.4, 0.33, 0.26];

export function QuizResultScreen(): ReactElement {
    const {t} = useTranslation();
    const navigator = useNavigator();
    const {height, sizeClass} = useScreenSize();
    const {paddingTop} = useScreenPadding();
    const {config, imageStyle} = useSelectorSnapshot(selectLiveSession);
    const result = useSelectorSnapshot(selectSessionResult);
    const {correctCount, totalCount, coinsEarned, starCount, missedFoodIds} = result;
    const levelOutcome = getLevelOutcome(config, result);
    const completedTrack = levelOutcome?.kind === 'trackComplete' ? levelOutcome.level.track : undefined;
    const {headline, detail} = useResultMessage(result, levelOutcome);
    const hasMisses = missedFoodIds.length > 0;
    // On a phone, a level's Next Level button or pass hint takes the space of one more row.
    const rowCount = missedFoodIds.length + (levelOutcome && !completedTrack && sizeClass !== 'tablet' ? 1 : 0);
    const heroHeight = height * HERO_HEIGHT_RATIOS[Math.min(rowCount, HERO_HEIGHT_RATIOS.length - 1)];
    const hasConfetti = starCount >= CONFETTI_MIN_STAR_COUNT;

    useResultAnnouncement(headline);

    return (
        <Screen backdrop={<ResultBackdrop height={paddingTop + heroHeight} hasConfetti={hasConfetti} />}>
            <ScrollArea>
                <ResultHero starCount={starCount} height={heroHeight} completedTrack={completedTrack} />
                {levelOutcome && (
                    <View style={styles.closeButton}>
                        <IconButton icon="xmark" label={t('common.close')} onPress={navigator.dismissModal} />
                    </View>
                )}
                <AppText variant={sizeClass === 'tablet' ? 'display' : 'title'} role="heading" isCentered>
                    {headline}
                </AppText>
                {detail !== undefined && (
                    <AppText variant="body" color={COLORS.secondaryText} isCentered>
                        {detail}
                    </AppText>
                )}
                <ScoreSummary correctCount={correctCount} totalCount={totalCount} coinsEarned={coinsEarned} />
                {hasMisses && (
                    <Section title={t('result.missedFoods')}>
                        <MissedFoodList foodIds={missedFoodIds} imageStyle={imageStyle} />
                    </Section>
                )}
            </ScrollArea>
            <ResultActions levelOutcome={levelOutcome} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    closeButton: {position: 'absolute', top: 0, left: 0},
});
