import type {ImageStyle} from '../../../entities/ImageStyle';
import type {Question, QuestionPhase} from '../../../entities/Question';

/** A board is mounted once per question and fills the space between the header and the footer. */
export type BoardProps<BoardQuestion extends Question> = {
    question: BoardQuestion;
    phase: QuestionPhase;
    isPaused: boolean;
    imageStyle: ImageStyle;
    /** The options that hints removed. */
    removedOptionIds: string[];
    /** The session ignores a call during a pause, and a second call for `foodId`. */
    onAnswer: (foodId: string, isCorrect: boolean) => void;
};
