import type {DuelResult, DuelScores} from './DuelResult';
import type {ImageStyle} from './ImageStyle';
import type {MasterTeam} from './MasterTeam';
import type {Question, QuestionPhase} from './Question';
import type {Session} from './Session';
import type {SessionConfig} from './SessionConfig';

/** The most recently started session. Only `session`, `duelResult` and `teams` are stored. */
export type LiveSession = {
    config: SessionConfig;
    session: Session;
    imageStyle: ImageStyle;
    questions: Question[];
    questionIndex: number;
    phase: QuestionPhase;
    /** The options that hints removed from the current question. */
    removedOptionIds: string[];
    /** The start of the next answer's `ms`. Resuming moves it forward by the duration of the pause. */
    answerStartTimeMs: number;
    /** The start of the latest pause. */
    pauseStartTimeMs: number;
    duelScores: DuelScores;
    /** Set when a 1:1 session finishes. */
    duelResult: DuelResult | null;
    /** Empty outside Quiz Master. */
    teams: MasterTeam[];
    /** The foods shown in the Quiz Master sessions that this one continues. */
    excludedFoodIds: string[];
    /** False after Reset Progress: mounted screens can still read the session, but it is no longer stored. */
    isPersisted: boolean;
};
