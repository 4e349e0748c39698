import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {IconBadge} from '../../../components/IconBadge';
import {MASCOT_FOOD_ID} from '../../../components/Mascot';
import {INITIAL_PROFILE_PROGRESS} from '../../../entities/Profile';
import {usePausableTimeout} from '../../../hooks/usePausableTimeout';
import {useScreenSize} from '../../../hooks/useScreenSize';
import {resetProgress} from '../../../store/actions';
import {useAppDispatch} from '../../../store/hooks';
import {COLORS} from '../../../styles/colors';
import {SPACING} from '../../../styles/metrics';

/** The confirm button is disabled for this long, so that a double tap on the row under it cannot confirm. */
export const CONFIRM_DELAY_MS = 700;

const ERASED_DATA_ITEMS = [
    {id: 'levels', icon: 'star'},
    {id: 'foods', icon: 'medal'},
    {id: 'coins', icon: 'coins'},
] as const;

/** Asks for confirmation, resets the progress and then reports that it is done. */
export function ResetDialog({onClose}: {onClose: () => void}): ReactElement {
    const {t} = useTranslation();
    const dispatch = useAppDispatch();
    const {scale} = useScreenSize();
    const [isDone, setIsDone] = useState(false);
    const [canConfirm, setCanConfirm] = useState(false);

    usePausableTimeout(() => setCanConfirm(true), CONFIRM_DELAY_MS, false);

    function handleConfirm(): void {
        dispatch(resetProgress());
        setIsDone(true);
    }

    if (isDone) {
        return (
            <Dialog title={t('reset.done')} toyFoodId={MASCOT_FOOD_ID}>
                <Button label={t('reset.acknowledge')} hue="green" onPress={onClose} />
            </Dialog>
        );
    }

    return (
        <Dialog title={t('reset.title')} toyFoodId="walnut">
            {ERASED_DATA_ITEMS.map(({id, icon}) => (
                <View key={id} style={styles.item}>
                    <IconBadge icon={icon} hue="red" variant="tint" size={36 * scale} />
                    <AppText variant="body">
                        {t(`reset.erasedData.${id}`, {coinCount: INITIAL_PROFILE_PROGRESS.coins})}
                    </AppText>
                </View>
            ))}
            <AppText variant="caption" color={COLORS.secondaryText} isCentered>
                {t('reset.warning')}
            </AppText>
            <Button
                label={t('reset.confirm')}
                icon="trash-can"
                hue="red"
                isDisabled={!canConfirm}
                onPress={handleConfirm}
            />
            <Button label={t('reset.cancel')} onPress={onClose} />
        </Dialog>
    );
}

const styles = StyleSheet.create({
    item: {flexDirection: 'row', alignItems: 'center', gap: SPACING.medium},
});
