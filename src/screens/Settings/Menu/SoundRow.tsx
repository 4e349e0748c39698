import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectProfile} from '../../../store/profileSelectors';
import {changeSettings} from '../../../store/profileSlice';
import {PressableRow} from '../rows/PressableRow';
import {RowIcon} from '../rows/RowIcon';
import {RowTitle} from './RowTitle';
import {SwitchIndicator} from './SwitchIndicator';

export function SoundRow(): ReactElement {
    const {t} = useTranslation();
    const dispatch = useAppDispatch();
    const {soundOn} = useAppSelector(selectProfile);

    return (
        <PressableRow
            role="switch"
            label={t('settings.sound')}
            aria-checked={soundOn}
            onPress={() => dispatch(changeSettings({soundOn: !soundOn}))}>
            <RowIcon icon={soundOn ? 'volume-high' : 'volume-xmark'} hue="yellow" />
            <RowTitle title={t('settings.sound')} />
            <SwitchIndicator isOn={soundOn} />
        </PressableRow>
    );
}
