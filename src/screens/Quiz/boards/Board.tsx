import type {ReactElement} from 'react';
import type {Question} from '../../../entities/Question';
import type {BoardProps} from './BoardProps';
import {CardsBoard} from './Cards/CardsBoard';
import {ConnectBoard} from './Connect/ConnectBoard';
import {JigsawBoard} from './Jigsaw/JigsawBoard';
import {NameBoard} from './Options/NameBoard';
import {OddOneBoard} from './Options/OddOneBoard';
import {PhotoBoard} from './Options/PhotoBoard';
import {SameBoard} from './Options/SameBoard';
import {SequenceBoard} from './Sequence/SequenceBoard';
import {VoiceBoard} from './Voice/VoiceBoard';
import {WordBoard} from './Word/WordBoard';

export function Board({question, ...boardProps}: BoardProps<Question>): ReactElement {
    switch (question.kind) {
        case 'name':
            return <NameBoard question={question} {...boardProps} />;
        case 'photo':
            return <PhotoBoard question={question} {...boardProps} />;
        case 'same':
            return <SameBoard question={question} {...boardProps} />;
        case 'oddOne':
            return <OddOneBoard question={question} {...boardProps} />;
        case 'voice':
            return <VoiceBoard question={question} {...boardProps} />;
        case 'cards':
            return <CardsBoard question={question} {...boardProps} />;
        case 'word':
            return <WordBoard question={question} {...boardProps} />;
        case 'jigsaw':
            return <JigsawBoard question={question} {...boardProps} />;
        case 'connect':
            return <ConnectBoard question={question} {...boardProps} />;
        case 'sequence':
            return <SequenceBoard question={question} {...boardProps} />;
        case 'host':
            throw new Error("question.kind 'host' has no solo board");
    }
}
