import type {Food} from '../entities/Food';
import type {FoodStat} from '../entities/FoodStat';
import {formatTimestamp} from '../entities/formatTimestamp';
import type {ImageStyle} from '../entities/ImageStyle';
import type {LiveSession} from '../entities/LiveSession';
import type {MasterTeam} from '../entities/MasterTeam';
import type {SessionConfig} from '../entities/SessionConfig';
import type {SessionPlan} from '../entities/SessionPlan';
import {getTargetIds} from '../rules/questions';
import type {RandomSource} from '../rules/random';
import {createQuestions} from './createQuestions';

export type SessionRequest = {
    config: SessionConfig;
    plan: SessionPlan;
    teams: Omit<MasterTeam, 'sessionId'>[];
};

type SessionContext = {
    sessionId: string;
    foods: Food[];
    foodStats: FoodStat[];
    /** The style from Settings, which levels use. */
    defaultImageStyle: ImageStyle;
    timeMs: number;
    getRandom: RandomSource;
};

export function createSession({config, plan, teams}: SessionRequest, context: SessionContext): LiveSession {
    const {sessionId, foods, foodStats, defaultImageStyle, timeMs, getRandom} = context;
    const questions = createQuestions(foods, plan, foodStats, getRandom);
    return {
        config,
        session: {
            id: sessionId,
            modeId: plan.modeIds[0],
            categoryId: plan.categoryId,
            levelRef: config.kind === 'level' ? `${config.track}-${config.number}` : null,
            questionIds: questions.flatMap(getTargetIds),
            answers: [],
            coinsEarned: 0,
            startedAt: formatTimestamp(timeMs),
            endedAt: null,
            status: 'active',
        },
        imageStyle: config.kind === 'mode' ? config.imageStyle : defaultImageStyle,
        questions,
        questionIndex: 0,
        phase: 'answering',
        removedOptionIds: [],
        answerStartTimeMs: timeMs,
        pauseStartTimeMs: timeMs,
        duelScores: {left: 0, right: 0},
        duelResult: null,
        teams: teams.map(({name, score}) => ({sessionId, name, score})),
        excludedFoodIds: plan.excludedFoodIds,
        isPersisted: true,
    };
}
