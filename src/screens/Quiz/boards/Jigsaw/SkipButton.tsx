import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../../components/PillButton';

export function SkipButton({onPress}: {onPress: () => void}): ReactElement {
    const {t} = useTranslation();
    return <PillButton text={t('puzzle.jigsaw.skip')} icon="forward-step" onPress={onPress} />;
}
