import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../../components/AppText';
import {Button} from '../../../../components/Button';
import {useScreenSize} from '../../../../hooks/useScreenSize';
import type {BlockingError} from '../../../../rules/voiceAttempts';
import {useServices} from '../../../../services/useServices';
import {useAppSelector} from '../../../../store/hooks';
import {selectCurrentLevel} from '../../../../store/progressSelectors';
import {COLORS} from '../../../../styles/colors';
import {SPACING} from '../../../../styles/metrics';
import {useSwitchToLevel} from '../../useSwitchToLevel';
import {ErrorIllustration} from './ErrorIllustration';

type Props = {error: BlockingError; canRetry: boolean; onDismiss: () => void};

export function BlockingErrorView({error, canRetry, onDismiss}: Props): ReactElement {
    const {t} = useTranslation();
    const {permissions} = useServices();
    const {gap} = useScreenSize();
    const switchToLevel = useSwitchToLevel();
    const imageLevel = useAppSelector(state => selectCurrentLevel(state, 'image'));
    const isPermissionDenied = error === 'permissionDenied';

    return (
        <>
            <View style={[styles.message, {gap}]}>
                <ErrorIllustration error={error} />
                <View style={[styles.texts, {gap}]}>
                    <AppText variant="title" role="heading" numberOfLines={2} isCentered>
                        {t(`voice.error.${error}.title`)}
                    </AppText>
                    <AppText variant="body" color={COLORS.secondaryText} numberOfLines={4} isCentered>
                        {t(`voice.error.${error}.detail`)}
                    </AppText>
                </View>
            </View>
            {isPermissionDenied && (
                <Button
                    label={t('voice.openSettings')}
                    icon="gear"
                    hue="purple"
                    onPress={() => permissions.openSettings()}
                />
            )}
            <Button
                label={t('voice.playImageQuiz')}
                icon="image"
                hue={isPermissionDenied ? undefined : 'green'}
                onPress={() => switchToLevel(imageLevel)}
            />
            {!isPermissionDenied && (
                <Button
                    label={t(canRetry ? 'voice.tryAgain' : 'voice.showAnswer')}
                    icon={canRetry ? 'rotate-left' : 'eye'}
                    onPress={onDismiss}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    message: {flex: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: SPACING.small},
    texts: {maxWidth: 520, paddingHorizontal: SPACING.small},
});
