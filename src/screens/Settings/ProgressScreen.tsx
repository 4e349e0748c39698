import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollArea} from '../../components/ScrollArea';
import {Section} from '../../components/Section';
import {CATEGORY_IDS} from '../../entities/Category';
import {LEARNED_MIN_CORRECT_COUNT, LEARNED_MIN_PERCENT} from '../../rules/learning';
import {useAppSelector} from '../../store/hooks';
import {selectHasProgress} from '../../store/learningSelectors';
import {Explanation} from './Explanation';
import {CategoryRow} from './Progress/CategoryRow';
import {EmptyProgress} from './Progress/EmptyProgress';
import {MostMissedSection} from './Progress/MostMissedSection';
import {ProgressSummary} from './Progress/ProgressSummary';
import {RowGroup} from './rows/RowGroup';

export function ProgressScreen(): ReactElement {
    const {t} = useTranslation();
    const hasProgress = useAppSelector(selectHasProgress);
    const learnedRule = t('progress.learnedRule', {
        correctCount: LEARNED_MIN_CORRECT_COUNT,
        percent: LEARNED_MIN_PERCENT,
    });

    return (
        <Screen>
            <ScreenHeader title={t('progress.title')} />
            {hasProgress ? (
                <ScrollArea extendsToBottom>
                    <ProgressSummary />
                    <Section title={t('progress.byCategory')}>
                        <RowGroup>
                            {CATEGORY_IDS.map(categoryId => (
                                <CategoryRow key={categoryId} categoryId={categoryId} />
                            ))}
                        </RowGroup>
                        <Explanation text={learnedRule} />
                    </Section>
                    <MostMissedSection />
                </ScrollArea>
            ) : (
                <EmptyProgress />
            )}
        </Screen>
    );
}
