import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {useThrottledPress} from '../../hooks/useThrottledPress';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {showNextFood} from '../../store/masterThunks';
import {selectIsFeedbackPhase} from '../../store/sessionSelectors';
import {usePendingPress} from './usePendingPress';

export function NextButton(): ReactElement {
    const {t} = useTranslation();
    const dispatch = useAppDispatch();
    const isRevealed = useAppSelector(selectIsFeedbackPhase);
    const {isPending, handlePress} = usePendingPress(() => dispatch(showNextFood()));
    const handleThrottledPress = useThrottledPress(handlePress);

    return (
        <Button
            label={t('master.next')}
            icon="arrow-right"
            hue={isRevealed && !isPending ? 'green' : undefined}
            onPress={handleThrottledPress}
        />
    );
}
