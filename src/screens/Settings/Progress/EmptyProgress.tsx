import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Mascot} from '../../../components/Mascot';
import {ScrollArea} from '../../../components/ScrollArea';
import {useScreenSize} from '../../../hooks/useScreenSize';
import {useNavigator} from '../../../navigation/useNavigator';
import {COLORS, HUES} from '../../../styles/colors';
import {RADII} from '../../../styles/metrics';

const MASCOT_HEIGHT_RATIO = 0.27;

export function EmptyProgress(): ReactElement {
    const {t} = useTranslation();
    const navigator = useNavigator();
    const {height, gap} = useScreenSize();

    return (
        <>
            <ScrollArea>
                <View style={[styles.message, {gap}]}>
                    <View style={[styles.disc, {padding: gap * 2}]}>
                        <Mascot size={height * MASCOT_HEIGHT_RATIO} />
                    </View>
                    <AppText variant="title" role="heading" isCentered>
                        {t('progress.empty.title')}
                    </AppText>
                    <AppText variant="body" color={COLORS.secondaryText} isCentered>
                        {t('progress.empty.text')}
                    </AppText>
                </View>
            </ScrollArea>
            <Button label={t('progress.empty.action')} icon="play" hue="green" onPress={navigator.returnToQuizList} />
        </>
    );
}

const styles = StyleSheet.create({
    message: {flexGrow: 1, alignSelf: 'center', justifyContent: 'center', width: '100%', maxWidth: 520},
    disc: {alignSelf: 'center', borderRadius: RADII.round, backgroundColor: HUES.green.tint},
});
