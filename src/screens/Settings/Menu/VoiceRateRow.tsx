import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {MASCOT_FOOD_ID} from '../../../components/Mascot';
import {MAX_VOICE_RATE, MIN_VOICE_RATE} from '../../../entities/Profile';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useFoodLabels} from '../../../hooks/useFoodLabels';
import {useScreenSize} from '../../../hooks/useScreenSize';
import {useSpeech} from '../../../hooks/useSpeech';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectProfile} from '../../../store/profileSelectors';
import {changeSettings} from '../../../store/profileSlice';
import {ListRow} from '../rows/ListRow';
import {RowIcon} from '../rows/RowIcon';
import {RowTitle} from './RowTitle';

const RATE_STEP = 0.25;

export function VoiceRateRow(): ReactElement {
    const {t} = useTranslation();
    const dispatch = useAppDispatch();
    const {scale} = useScreenSize();
    const {speakPhrases} = useSpeech();
    const getFoodLabels = useFoodLabels();
    const {voiceRate, uiLanguage} = useAppSelector(selectProfile);
    const [hasChanged, setHasChanged] = useState(false);
    const rateText = t('settings.voiceRateValue', {rate: voiceRate.toLocaleString(uiLanguage)});

    useAnnouncement(hasChanged ? rateText : null);

    function changeRate(step: number): void {
        dispatch(changeSettings({voiceRate: voiceRate + step}));
        setHasChanged(true);
        speakPhrases([getFoodLabels(MASCOT_FOOD_ID).name]);
    }

    return (
        <ListRow>
            <RowIcon icon="gauge-high" hue="purple" />
            <RowTitle title={t('settings.voiceRate')}>
                <View style={styles.stepper}>
                    <IconButton
                        icon="minus"
                        label={t('settings.slower')}
                        isDisabled={voiceRate <= MIN_VOICE_RATE}
                        onPress={() => changeRate(-RATE_STEP)}
                    />
                    <AppText variant="label" isCentered style={{minWidth: 56 * scale}}>
                        {rateText}
                    </AppText>
                    <IconButton
                        icon="plus"
                        label={t('settings.faster')}
                        isDisabled={voiceRate >= MAX_VOICE_RATE}
                        onPress={() => changeRate(RATE_STEP)}
                    />
                </View>
            </RowTitle>
        </ListRow>
    );
}

const styles = StyleSheet.create({
    stepper: {flexDirection: 'row', alignItems: 'center'},
});
