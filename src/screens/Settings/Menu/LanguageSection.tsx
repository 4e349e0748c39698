import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';
import {Section} from '../../../components/Section';
import {LANGUAGE_NAMES} from '../../../data/languages';
import {useAppSelector} from '../../../store/hooks';
import {selectProfile} from '../../../store/profileSelectors';
import {RowGroup} from '../rows/RowGroup';
import {useIsVoiceMissing} from '../useIsVoiceMissing';
import {LinkRow} from './LinkRow';

export function LanguageSection(): ReactElement {
    const {t} = useTranslation();
    const {targetLanguage, uiLanguage} = useAppSelector(selectProfile);
    const isVoiceMissing = useIsVoiceMissing(targetLanguage);

    return (
        <Section title={t('settings.languages')}>
            <RowGroup>
                <LinkRow
                    icon="graduation-cap"
                    hue="green"
                    title={t('settings.targetLanguage.title')}
                    value={LANGUAGE_NAMES[targetLanguage]}
                    valueLanguage={targetLanguage}
                    route={{name: 'Settings/Language', setting: 'targetLanguage'}}
                />
                <LinkRow
                    icon="language"
                    hue="blue"
                    title={t('settings.uiLanguage.title')}
                    value={LANGUAGE_NAMES[uiLanguage]}
                    route={{name: 'Settings/Language', setting: 'uiLanguage'}}
                />
            </RowGroup>
            {isVoiceMissing && <Notice hue="yellow" text={t('settings.voiceMissing')} />}
        </Section>
    );
}
