import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../../components/PillButton';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {PuzzleTip} from '../Puzzle/PuzzleTip';

type Props = {isRecalling: boolean; isSelfPaced: boolean; onNext: () => void};

/** A tip, or the button that advances a self-paced preview. Announces the start of the recall. */
export function SequenceFooter({isRecalling, isSelfPaced, onNext}: Props): ReactElement {
    const {t} = useTranslation();
    const tip = t(isRecalling ? 'puzzle.sequence.recallTip' : 'puzzle.sequence.previewTip');

    useAnnouncement(isRecalling ? tip : null);

    if (isSelfPaced && !isRecalling) {
        return <PillButton text={t('puzzle.sequence.next')} icon="arrow-right" hue="blue" onPress={onNext} />;
    }
    return <PuzzleTip text={tip} />;
}
