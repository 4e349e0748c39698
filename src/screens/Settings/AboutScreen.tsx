import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {version} from '../../../package.json';
import {AppText} from '../../components/AppText';
import {Logo} from '../../components/graphics/Logo';
import {Mascot} from '../../components/Mascot';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollArea} from '../../components/ScrollArea';
import {Section} from '../../components/Section';
import {useScreenSize} from '../../hooks/useScreenSize';
import {COLORS, HUES} from '../../styles/colors';
import {RADII} from '../../styles/metrics';
import {CREDITS} from './About/credits';
import {InfoRow} from './About/InfoRow';
import {RowGroup} from './rows/RowGroup';

const PRIVACY_TOPICS = [
    {id: 'tracking', icon: 'shield-heart', hue: 'green'},
    {id: 'storage', icon: 'mobile-screen', hue: 'blue'},
    {id: 'recognition', icon: 'microphone', hue: 'purple'},
    {id: 'pronunciation', icon: 'volume-high', hue: 'yellow'},
] as const;

export function AboutScreen(): ReactElement {
    const {t} = useTranslation();
    const {scale, gap} = useScreenSize();

    return (
        <Screen>
            <ScreenHeader title={t('about.title')} />
            <ScrollArea extendsToBottom>
                <View style={[styles.banner, {padding: gap}]}>
                    <Mascot size={100 * scale} />
                    <View>
                        <Logo width={200 * scale} />
                        <AppText variant="label" color={COLORS.secondaryText} isCentered>
                            {t('about.version', {version})}
                        </AppText>
                    </View>
                </View>
                <Section title={t('about.privacy')}>
                    <RowGroup>
                        {PRIVACY_TOPICS.map(({id, icon, hue}) => (
                            <InfoRow
                                key={id}
                                icon={icon}
                                hue={hue}
                                title={t(`about.${id}.title`)}
                                text={t(`about.${id}.text`)}
                            />
                        ))}
                    </RowGroup>
                </Section>
                <Section title={t('about.credits')}>
                    <RowGroup>
                        <InfoRow
                            icon="image"
                            hue="red"
                            title={t('about.pictures.title')}
                            text={t('about.pictures.text')}
                        />
                        {CREDITS.map(({name, icon, copyright, license}) => (
                            <InfoRow
                                key={name}
                                icon={icon}
                                hue="blue"
                                title={name}
                                text={`${copyright}\n${license}`}
                                language="en"
                            />
                        ))}
                    </RowGroup>
                </Section>
            </ScrollArea>
        </Screen>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.panel,
        backgroundColor: HUES.red.tint,
    },
});
