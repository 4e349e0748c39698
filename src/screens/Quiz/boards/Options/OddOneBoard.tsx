import type {ReactElement} from 'react';
import type {OddOneQuestion} from '../../../../entities/Question';
import type {BoardProps} from '../BoardProps';
import {Instruction} from '../Instruction';
import {PictureOptionGrid} from './PictureOptionGrid';

export function OddOneBoard(props: BoardProps<OddOneQuestion>): ReactElement {
    return (
        <>
            <Instruction question={props.question} />
            <PictureOptionGrid {...props} />
        </>
    );
}
