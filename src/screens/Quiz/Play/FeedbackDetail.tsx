import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {FoodName} from '../../../components/FoodName';
import {GROUP_NAMES} from '../../../data/groups';
import type {Question} from '../../../entities/Question';
import {useAppSelector} from '../../../store/hooks';
import {selectUiLanguage} from '../../../store/profileSelectors';

type Props = {question: Question; correctCount: number};

/** Names the food, and the group in the two group modes; a board with several foods gets its score. */
export function FeedbackDetail({question, correctCount}: Props): ReactElement {
    const {t} = useTranslation();
    const uiLanguage = useAppSelector(selectUiLanguage);

    if ('targetIds' in question) {
        const totalCount = question.targetIds.length;
        return (
            <AppText variant="body" numberOfLines={1}>
                {t('common.score', {correctCount, totalCount})}
            </AppText>
        );
    }

    return (
        <>
            <FoodName foodId={question.targetId} variant="section" hasTranslation />
            {'groupId' in question && (
                <AppText variant="caption" numberOfLines={1}>
                    {t(`play.group.${question.kind}`, {groupName: GROUP_NAMES[question.groupId][uiLanguage]})}
                </AppText>
            )}
        </>
    );
}
