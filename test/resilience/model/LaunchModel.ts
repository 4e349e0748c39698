import type {LiveSession} from '../../../src/entities/LiveSession';
import type {RecordKey} from '../../../src/entities/StoredRecords';
import type {Step} from '../Step';
import {createFirstRunRecords, type ExpectedRecords} from './ExpectedRecords';
import {abandonUnfinishedSessions} from './recordUpdates';
import {SessionModel} from './SessionModel';

function pickRecords(records: ExpectedRecords, keys: RecordKey[]) {
    return Object.fromEntries(keys.map(key => [key, records[key]]));
}

/**
 * Predicts the records from a launch until its kill. The model restates docs/game-rules.md and docs/storage.md, and
 * must not import from src/rules or src/store: a fault there would then be on both sides of the comparison.
 */
export class LaunchModel {
    /** The records in memory. */
    records: ExpectedRecords;
    private protectedKeys: RecordKey[];
    private sessionModel: SessionModel | null = null;

    constructor(
        private readonly initialStoredRecords: ExpectedRecords,
        unreadableKeys: RecordKey[],
    ) {
        this.records = {
            ...structuredClone(initialStoredRecords),
            ...pickRecords(createFirstRunRecords(), unreadableKeys),
        };
        this.protectedKeys = unreadableKeys.includes('sessions')
            ? [...unreadableKeys, 'duelResults', 'masterTeams']
            : unreadableKeys;
        abandonUnfinishedSessions(this.records);
    }

    getStoredRecords(): ExpectedRecords {
        return {...this.records, ...pickRecords(this.initialStoredRecords, this.protectedKeys)};
    }

    /** `liveSession` is the store's session after `step`. Only a step that starts a session reads it. */
    applyStep(step: Step, liveSession: LiveSession) {
        switch (step.type) {
            case 'startMode':
            case 'startCurrentLevel':
            case 'restartSession':
                abandonUnfinishedSessions(this.records);
                this.sessionModel = new SessionModel(this.records, liveSession);
                break;
            case 'answerTarget':
                this.sessionModel?.answerTarget(step.isCorrect, step.side);
                break;
            case 'advanceQuestion':
            case 'buyHint':
            case 'pauseSession':
            case 'resumeSession':
                this.sessionModel?.[step.type]();
                break;
            case 'abandonSession':
                abandonUnfinishedSessions(this.records);
                break;
            case 'changeLanguage':
                this.records.profile.targetLanguage = step.targetLanguage;
                break;
            case 'resetProgress':
                this.resetProgress();
                break;
        }
    }

    private resetProgress() {
        const {targetLanguage} = this.records.profile;
        this.records = createFirstRunRecords();
        this.records.profile.targetLanguage = targetLanguage;
        this.protectedKeys = [];
        this.sessionModel = null;
    }
}
