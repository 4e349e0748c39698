import type {GroupId} from './Group';

/** Shows the target as an image and offers names: What is this?, Close-Up Quiz and Shadow Quiz. */
export type NameQuestion = {
    kind: 'name';
    prompt: 'picture' | 'closeUp' | 'shadow';
    targetId: string;
    optionIds: string[];
};

/** Shows the target's name and offers images. */
export type PhotoQuestion = {kind: 'photo'; targetId: string; optionIds: string[]};

/** `matchIds` are the two options that share `groupId` with the target, which is not an option itself. */
export type SameQuestion = {kind: 'same'; targetId: string; optionIds: string[]; matchIds: string[]; groupId: GroupId};

/** The target is the one option outside `groupId`. */
export type OddOneQuestion = {kind: 'oddOne'; targetId: string; optionIds: string[]; groupId: GroupId};

export type VoiceQuestion = {kind: 'voice'; targetId: string};

/** `cardFoodIds` holds each target twice, in board order. */
export type CardsQuestion = {kind: 'cards'; targetIds: string[]; cardFoodIds: string[]};

/** One character of the name. A space, hyphen or apostrophe is prefilled and takes no tile. */
export type WordSlot = {text: string; isPrefilled: boolean};

/** `tiles` holds the shuffled texts of the slots that are not prefilled, plus any distractor tiles. */
export type WordQuestion = {kind: 'word'; targetId: string; slots: WordSlot[]; tiles: string[]};

/** Pieces are indexed in row-major order; `trayPieceIndexes` is their shuffled order in the tray. */
export type JigsawQuestion = {
    kind: 'jigsaw';
    targetId: string;
    rowCount: number;
    columnCount: number;
    trayPieceIndexes: number[];
};

/** `targetIds` orders the name column and `pictureIds` the picture column. */
export type ConnectQuestion = {kind: 'connect'; targetIds: string[]; pictureIds: string[]};

/** `targetIds` is the order to recall; `pictureIds` is the order in which the same foods are offered. */
export type SequenceQuestion = {kind: 'sequence'; targetIds: string[]; pictureIds: string[]};

type HostQuestion = {kind: 'host'; targetId: string};

export type OptionQuestion = NameQuestion | PhotoQuestion | SameQuestion | OddOneQuestion;

export type Question =
    | OptionQuestion
    | VoiceQuestion
    | CardsQuestion
    | WordQuestion
    | JigsawQuestion
    | ConnectQuestion
    | SequenceQuestion
    | HostQuestion;

export type QuestionPhase = 'answering' | 'feedback';
