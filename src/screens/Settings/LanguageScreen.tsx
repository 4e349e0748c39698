import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MASCOT_FOOD_ID} from '../../components/Mascot';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollArea} from '../../components/ScrollArea';
import {getFood} from '../../data/foods';
import {LANGUAGES} from '../../entities/Language';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectProfile} from '../../store/profileSelectors';
import {changeSettings} from '../../store/profileSlice';
import {Explanation} from './Explanation';
import {LanguageRow} from './Language/LanguageRow';
import {LanguageSample} from './Language/LanguageSample';
import {RowGroup} from './rows/RowGroup';

export function LanguageScreen({setting}: ScreenProps<'Settings/Language'>): ReactElement {
    const {t} = useTranslation();
    const dispatch = useAppDispatch();
    const selectedLanguage = useAppSelector(state => selectProfile(state)[setting]);

    return (
        <Screen>
            <ScreenHeader title={t(`settings.${setting}.title`)} />
            <ScrollArea extendsToBottom>
                <Explanation text={t(`settings.${setting}.explanation`)} />
                <RowGroup>
                    {LANGUAGES.map(language => (
                        <LanguageRow
                            key={language}
                            language={language}
                            isSelected={language === selectedLanguage}
                            onSelect={() => dispatch(changeSettings({[setting]: language}))}
                        />
                    ))}
                </RowGroup>
                <LanguageSample
                    text={
                        setting === 'uiLanguage'
                            ? t('play.praise.second')
                            : getFood(MASCOT_FOOD_ID).names[selectedLanguage]
                    }
                    language={selectedLanguage}
                />
            </ScrollArea>
        </Screen>
    );
}
