import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../../components/PillButton';

export function UndoButton({isDisabled, onPress}: {isDisabled: boolean; onPress: () => void}): ReactElement {
    const {t} = useTranslation();
    return <PillButton text={t('puzzle.word.undo')} icon="delete-left" isDisabled={isDisabled} onPress={onPress} />;
}
