import type {JigsawQuestion} from '../../../../entities/Question';
import type {BoardProps} from '../BoardProps';

export function JigsawBoard(_props: BoardProps<JigsawQuestion>): null {
    return null;
}
