import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {ChoiceCard} from '../../../components/ChoiceCard';
import {Grid} from '../../../components/Grid';
import {useScreenSize} from '../../../hooks/useScreenSize';

const QUESTION_COUNTS = [5, 10, 20];

type Props = {selectedCount: number; onSelect: (questionCount: number) => void};

export function QuestionCountPicker({selectedCount, onSelect}: Props): ReactElement {
    const {t} = useTranslation();
    const {gap} = useScreenSize();

    return (
        <Grid columnCount={QUESTION_COUNTS.length}>
            {QUESTION_COUNTS.map(questionCount => (
                <ChoiceCard
                    key={questionCount}
                    label={t('setup.questionCount', {questionCount})}
                    isSelected={questionCount === selectedCount}
                    onSelect={() => onSelect(questionCount)}>
                    <AppText variant="option" style={{paddingVertical: gap / 2}}>
                        {questionCount}
                    </AppText>
                </ChoiceCard>
            ))}
        </Grid>
    );
}
