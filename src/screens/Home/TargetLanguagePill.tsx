import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Pill} from '../../components/Pill';
import {LANGUAGE_NAMES} from '../../data/languages';
import {useScreenSize} from '../../hooks/useScreenSize';
import {useAppSelector} from '../../store/hooks';
import {selectTargetLanguage} from '../../store/profileSelectors';
import {HUES} from '../../styles/colors';

export function TargetLanguagePill(): ReactElement {
    const {t} = useTranslation();
    const {scale} = useScreenSize();
    const targetLanguage = useAppSelector(selectTargetLanguage);
    const languageName = LANGUAGE_NAMES[targetLanguage];

    return (
        <Pill label={t('home.targetLanguage', {languageName})}>
            <Icon name="language" size={20 * scale} color={HUES.blue.fill} />
            <AppText variant="section" language={targetLanguage}>
                {languageName}
            </AppText>
        </Pill>
    );
}
