import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CoinBalance} from '../../../components/CoinBalance';
import {Grid} from '../../../components/Grid';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {ScrollArea} from '../../../components/ScrollArea';
import {Section} from '../../../components/Section';
import type {ModeId} from '../../../entities/QuizMode';
import {ModeTile} from './ModeTile';

const SECTIONS: {id: 'quizzes' | 'puzzles' | 'together'; modeIds: ModeId[]}[] = [
    {id: 'quizzes', modeIds: ['whatIsThis', 'findPhoto', 'sayOutLoud', 'findSame', 'findOddOne', 'closeUp']},
    {id: 'puzzles', modeIds: ['shadow', 'cardMatching', 'wordPuzzle', 'jigsaw', 'matchConnect', 'sequenceOrder']},
    {id: 'together', modeIds: ['duelWhatIsThis', 'duelFindPhoto', 'quizMaster']},
];

export function QuizListScreen(): ReactElement {
    const {t} = useTranslation();

    return (
        <Screen>
            <ScreenHeader title={t('quizList.title')}>
                <CoinBalance />
            </ScreenHeader>
            <ScrollArea extendsToBottom>
                {SECTIONS.map(({id, modeIds}) => (
                    <Section key={id} title={t(`quizList.${id}`)}>
                        <Grid columnCount={3}>
                            {modeIds.map(modeId => (
                                <ModeTile key={modeId} modeId={modeId} />
                            ))}
                        </Grid>
                    </Section>
                ))}
            </ScrollArea>
        </Screen>
    );
}
