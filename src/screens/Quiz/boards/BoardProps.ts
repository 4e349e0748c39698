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
    /** Returns false when the session rejects the answer: it is paused, or `foodId` already has one. */
    onAnswer: (foodId: string, isCorrect: boolean) => boolean;
};
