import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ImageStylePicker} from '../../../components/ImageStylePicker';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {ScrollArea} from '../../../components/ScrollArea';
import {Section} from '../../../components/Section';
import {getMode} from '../../../data/modes';
import type {ModeSessionConfig} from '../../../entities/SessionConfig';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useScreenSize} from '../../../hooks/useScreenSize';
import {useStartSession} from '../../../hooks/useStartSession';
import type {ScreenProps} from '../../../navigation/routes';
import {useNavigator} from '../../../navigation/useNavigator';
import {DUEL_QUESTION_COUNT} from '../../../rules/sessionPlan';
import {useAppSelector} from '../../../store/hooks';
import {selectProfile} from '../../../store/profileSelectors';
import {selectModeAvailability} from '../../../store/setupSelectors';
import {CategoryPicker} from './CategoryPicker';
import {QuestionCountPicker} from './QuestionCountPicker';

const DEFAULT_QUESTION_COUNT = 10;
const STYLE_IMAGE_SIZES = {compact: 36, regular: 80, tablet: 150};

export function QuizSetupScreen({modeId, initialCategoryId}: ScreenProps<'Quiz/Setup'>): ReactElement {
    const {t} = useTranslation();
    const navigator = useNavigator();
    const startSession = useStartSession();
    const {sizeClass} = useScreenSize();
    const defaultImageStyle = useAppSelector(state => selectProfile(state).imageStyle);
    const [categoryId, setCategoryId] = useState(initialCategoryId);
    const [imageStyle, setImageStyle] = useState(defaultImageStyle);
    const [questionCount, setQuestionCount] = useState(DEFAULT_QUESTION_COUNT);
    const {isPlayable, eligibleCount} = useAppSelector(state => selectModeAvailability(state, modeId, categoryId));
    const modeKind = getMode(modeId).kind;
    const shortageNotice = eligibleCount < questionCount ? t('setup.fewerFoods', {foodCount: eligibleCount}) : null;
    const notice = isPlayable ? shortageNotice : t('setup.needsAllCategories');

    useAnnouncement(notice);

    function handleStart(): void {
        const config: ModeSessionConfig = {kind: 'mode', modeId, categoryId, imageStyle, questionCount};
        if (modeKind === 'host') {
            navigator.pushScreen({name: 'QuizMaster/Teams', config});
        } else {
            startSession(config);
        }
    }

    return (
        <Screen>
            <ScreenHeader title={t(`mode.${modeId}`)} />
            <ScrollArea>
                <Section title={t('setup.category')}>
                    <CategoryPicker selectedId={categoryId} onSelect={setCategoryId} />
                </Section>
                <Section title={t('imageStyle.title')}>
                    <ImageStylePicker
                        selectedStyle={imageStyle}
                        imageSize={STYLE_IMAGE_SIZES[sizeClass]}
                        isInline={sizeClass === 'compact'}
                        onSelect={setImageStyle}
                    />
                </Section>
                <Section title={t('setup.questions')}>
                    {modeKind === 'multiplayer' ? (
                        <Notice hue="blue" text={t('setup.duelRules', {questionCount: DUEL_QUESTION_COUNT})} />
                    ) : (
                        <QuestionCountPicker selectedCount={questionCount} onSelect={setQuestionCount} />
                    )}
                </Section>
            </ScrollArea>
            {notice !== null && <Notice hue={isPlayable ? 'yellow' : 'red'} text={notice} />}
            <Button label={t('setup.start')} icon="play" hue="green" isDisabled={!isPlayable} onPress={handleStart} />
        </Screen>
    );
}
