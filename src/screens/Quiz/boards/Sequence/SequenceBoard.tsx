import type {SequenceQuestion} from '../../../../entities/Question';
import type {BoardProps} from '../BoardProps';

export function SequenceBoard(_props: BoardProps<SequenceQuestion>): null {
    return null;
}
