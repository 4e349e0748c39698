import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Grid} from '../../../components/Grid';
import {Icon} from '../../../components/Icon';
import {useScreenSize} from '../../../hooks/useScreenSize';
import {COLORS} from '../../../styles/colors';
import {KeypadKey} from './KeypadKey';

const NONZERO_DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9'];

type Props = {onDigit: (digit: string) => void; onDelete: () => void; onSubmit: () => void};

export function Keypad({onDigit, onDelete, onSubmit}: Props): ReactElement {
    const {t} = useTranslation();
    const iconSize = 26 * useScreenSize().scale;

    function renderDigitKey(digit: string): ReactElement {
        return (
            <KeypadKey key={digit} label={digit} onPress={() => onDigit(digit)}>
                <AppText variant="title" language="en">
                    {digit}
                </AppText>
            </KeypadKey>
        );
    }

    return (
        <Grid columnCount={3}>
            {NONZERO_DIGITS.map(renderDigitKey)}
            <KeypadKey label={t('gate.delete')} onPress={onDelete}>
                <Icon name="delete-left" size={iconSize} />
            </KeypadKey>
            {renderDigitKey('0')}
            <KeypadKey label={t('gate.submit')} hue="green" onPress={onSubmit}>
                <Icon name="check" size={iconSize} color={COLORS.textOnFill} />
            </KeypadKey>
        </Grid>
    );
}
