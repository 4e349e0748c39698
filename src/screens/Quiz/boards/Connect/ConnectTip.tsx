import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PuzzleTip} from '../Puzzle/PuzzleTip';

export function ConnectTip(): ReactElement {
    const {t} = useTranslation();
    return <PuzzleTip text={t('puzzle.connect.tip')} />;
}
