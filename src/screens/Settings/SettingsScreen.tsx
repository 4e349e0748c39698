import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollArea} from '../../components/ScrollArea';
import {Section} from '../../components/Section';
import {FOODS} from '../../data/foods';
import {useNavigator} from '../../navigation/useNavigator';
import {useAppSelector} from '../../store/hooks';
import {selectLearnedFoodIds} from '../../store/learningSelectors';
import {selectProfile} from '../../store/profileSelectors';
import {HUES} from '../../styles/colors';
import {LanguageSection} from './Menu/LanguageSection';
import {LinkRow} from './Menu/LinkRow';
import {ResetDialog} from './Menu/ResetDialog';
import {RowTitle} from './Menu/RowTitle';
import {SoundRow} from './Menu/SoundRow';
import {VoiceRateRow} from './Menu/VoiceRateRow';
import {PressableRow} from './rows/PressableRow';
import {RowGroup} from './rows/RowGroup';
import {RowIcon} from './rows/RowIcon';

export function SettingsScreen(): ReactElement {
    const {t} = useTranslation();
    const navigator = useNavigator();
    const {imageStyle} = useAppSelector(selectProfile);
    const learnedCount = useAppSelector(selectLearnedFoodIds).size;
    const [isResetDialogOpen, setIsResetDialogOpen] = useState(false);

    useEffect(
        () =>
            navigator.addListener({
                onBack: isResetDialogOpen ? () => setIsResetDialogOpen(false) : navigator.dismissModal,
            }),
        [navigator, isResetDialogOpen],
    );

    return (
        <Screen dialog={isResetDialogOpen && <ResetDialog onClose={() => setIsResetDialogOpen(false)} />}>
            <ScreenHeader title={t('settings.title')} isModalRoot />
            <ScrollArea extendsToBottom>
                <LanguageSection />
                <Section title={t('settings.picturesAndSound')}>
                    <RowGroup>
                        <LinkRow
                            icon="image"
                            hue="red"
                            title={t('settings.imageStyle.title')}
                            value={t(`imageStyle.${imageStyle}`)}
                            route={{name: 'Settings/ImageStyle'}}
                        />
                        <SoundRow />
                        <VoiceRateRow />
                    </RowGroup>
                </Section>
                <Section title={t('settings.child')}>
                    <RowGroup>
                        <LinkRow
                            icon="chart-simple"
                            hue="green"
                            title={t('progress.title')}
                            value={t('progress.fraction', {value: learnedCount, total: FOODS.length})}
                            route={{name: 'Settings/Progress'}}
                        />
                        <LinkRow
                            icon="circle-info"
                            hue="blue"
                            title={t('about.title')}
                            route={{name: 'Settings/About'}}
                        />
                    </RowGroup>
                </Section>
                <RowGroup>
                    <PressableRow label={t('reset.open')} onPress={() => setIsResetDialogOpen(true)}>
                        <RowIcon icon="trash-can" hue="red" />
                        <RowTitle title={t('reset.open')} color={HUES.red.text} />
                    </PressableRow>
                </RowGroup>
            </ScrollArea>
        </Screen>
    );
}
