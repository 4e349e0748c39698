import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useNavigator} from '../navigation/useNavigator';
import {SPACING} from '../styles/metrics';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

type Props = {
    title?: string;
    /** The root of a modal gets a close button in place of the back button. */
    isModalRoot?: boolean;
    /** Shown at the trailing end. */
    children?: ReactNode;
};

export function ScreenHeader({title, isModalRoot, children}: Props): ReactElement {
    const {t} = useTranslation();
    const navigator = useNavigator();

    return (
        <View style={styles.header}>
            {isModalRoot ? (
                <IconButton icon="xmark" label={t('common.close')} onPress={navigator.dismissModal} />
            ) : (
                <IconButton icon="chevron-left" label={t('common.back')} onPress={navigator.popScreen} />
            )}
            {title !== undefined && (
                <AppText variant="title" role="heading" numberOfLines={2} style={styles.title}>
                    {title}
                </AppText>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.medium},
    title: {flex: 1},
});
