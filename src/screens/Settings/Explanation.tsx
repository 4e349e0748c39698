import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {COLORS} from '../../styles/colors';

/** A sentence that explains the controls next to it. */
export function Explanation({text}: {text: string}): ReactElement {
    return (
        <AppText variant="caption" color={COLORS.secondaryText}>
            {text}
        </AppText>
    );
}
