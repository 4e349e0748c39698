import type {DuelSide} from '../../../src/entities/DuelResult';
import type {LiveSession} from '../../../src/entities/LiveSession';
import type {Question} from '../../../src/entities/Question';
import type {SessionConfig} from '../../../src/entities/SessionConfig';
import type {ExpectedRecords, ExpectedSession} from './ExpectedRecords';
import {addFoodAnswer, addLevelResult, addModeResult, addSession} from './recordUpdates';

const HINT_COST = 2;
const THREE_STAR_BONUS = 5;
const MAX_HINT_COUNTS: Partial<Record<Question['kind'], number>> = {name: 2, photo: 2, oddOne: 2, same: 1};

/** Applies the play of one session to `records`. */
export class SessionModel {
    private readonly session: ExpectedSession;
    private readonly config: SessionConfig;
    private readonly questions: Question[];
    private readonly duelScores = {left: 0, right: 0};
    private questionIndex = 0;
    private hintCount = 0;

    /** Takes only the session's inputs from the store: its id, config, random questions and team names. */
    constructor(
        private readonly records: ExpectedRecords,
        {session: {id}, config, questions, teams}: LiveSession,
    ) {
        this.session = {id, status: 'active', answers: [], coinsEarned: 0};
        this.config = config;
        this.questions = questions;
        addSession(records, this.session);
        records.masterTeams.push(...teams.map(({name}) => ({sessionId: id, name, score: 0})));
    }

    answerTarget(isCorrect: boolean, side: DuelSide) {
        const [foodId] = this.unansweredIds;
        if (!this.isActive || !foodId) {
            return;
        }
        if (this.isQuizMaster) {
            this.addTeamPoint(side);
            return;
        }
        this.session.answers.push({foodId, correct: isCorrect});
        if (this.isDuel) {
            this.duelScores[side] += 1;
        } else {
            addFoodAnswer(this.records, foodId, isCorrect);
        }
    }

    advanceQuestion() {
        if (!this.isActive || (this.unansweredIds.length > 0 && !this.isQuizMaster)) {
            return;
        }
        if (this.questionIndex === this.questions.length - 1) {
            this.finishSession();
        } else {
            this.questionIndex += 1;
            this.hintCount = 0;
        }
    }

    buyHint() {
        const {profile} = this.records;
        const hasHint = !this.isDuel && this.hintCount < (MAX_HINT_COUNTS[this.question.kind] ?? 0);
        if (this.isActive && this.unansweredIds.length > 0 && hasHint && profile.coins >= HINT_COST) {
            this.hintCount += 1;
            profile.coins -= HINT_COST;
        }
    }

    pauseSession() {
        if (this.isActive) {
            this.session.status = 'paused';
        }
    }

    resumeSession() {
        if (this.session.status === 'paused') {
            this.session.status = 'active';
        }
    }

    private get isActive() {
        return this.session.status === 'active';
    }

    private get isDuel() {
        return this.config.kind === 'mode' && this.config.modeId.startsWith('duel');
    }

    private get isQuizMaster() {
        return this.question.kind === 'host';
    }

    private get question() {
        return this.questions[this.questionIndex];
    }

    private get unansweredIds() {
        const targetIds = 'targetIds' in this.question ? this.question.targetIds : [this.question.targetId];
        return targetIds.filter(id => !this.session.answers.some(answer => answer.foodId === id));
    }

    private addTeamPoint(teamName: string) {
        const [team] = this.records.masterTeams.filter(
            ({sessionId, name}) => sessionId === this.session.id && name === teamName,
        );
        team.score += 1;
    }

    private finishSession() {
        const {records, session, config, duelScores} = this;
        const correctCount = session.answers.filter(answer => answer.correct).length;
        const scorePercent = this.isQuizMaster ? 0 : (correctCount * 100) / session.answers.length;
        const starCount = [50, 70, 90].filter(threshold => scorePercent >= threshold).length;

        session.status = 'finished';
        session.coinsEarned = correctCount + (starCount === 3 ? THREE_STAR_BONUS : 0);
        records.profile.coins += session.coinsEarned;
        records.profile.finishedSessionCount += 1;
        if (config.kind === 'level') {
            addLevelResult(records, config, starCount);
        } else {
            addModeResult(records, config.modeId, starCount, correctCount);
        }
        if (this.isDuel) {
            records.duelResults.push({sessionId: session.id, scoreLeft: duelScores.left, scoreRight: duelScores.right});
        }
    }
}
