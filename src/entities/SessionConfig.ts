import type {CategoryId} from './Category';
import type {ImageStyle} from './ImageStyle';
import type {LevelKey} from './Level';
import type {ModeId} from './QuizMode';

export type ModeSessionConfig = {
    kind: 'mode';
    modeId: ModeId;
    /** Null selects all categories. */
    categoryId: CategoryId | null;
    imageStyle: ImageStyle;
    /** The requested number of target foods; a session has fewer when fewer are eligible. */
    questionCount: number;
};

type LevelSessionConfig = LevelKey & {kind: 'level'};

export type SessionConfig = ModeSessionConfig | LevelSessionConfig;
