import type {ReactElement} from 'react';
import {COLORS} from '../styles/colors';
import type {TextVariant} from '../styles/typography';
import {AppText} from './AppText';

type Props = {
    /** Undefined for a name in the Latin script, which renders nothing. */
    text: string | undefined;
    variant?: TextVariant;
    numberOfLines?: number;
    isCentered?: boolean;
};

export function Romanization({text, variant = 'caption', ...textProps}: Props): ReactElement | null {
    if (text === undefined) {
        return null;
    }
    return (
        <AppText variant={variant} language="system" color={COLORS.secondaryText} {...textProps}>
            {text}
        </AppText>
    );
}
