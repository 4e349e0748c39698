import type {ReactElement} from 'react';
import {AppText} from '../../../../components/AppText';
import {useAppSelector} from '../../../../store/hooks';
import {selectTargetLanguage} from '../../../../store/profileSelectors';

type Props = {text: string; fontSize: number};

/** One character of a name, in upper case. Its tile fixes its size, so the system font scale does not apply. */
export function Letter({text, fontSize}: Props): ReactElement {
    const language = useAppSelector(selectTargetLanguage);

    return (
        <AppText variant="title" language={language} allowFontScaling={false} style={{fontSize}}>
            {text.toUpperCase()}
        </AppText>
    );
}
