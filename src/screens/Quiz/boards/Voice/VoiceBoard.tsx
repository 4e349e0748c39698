import type {VoiceQuestion} from '../../../../entities/Question';
import type {BoardProps} from '../BoardProps';

export function VoiceBoard(_props: BoardProps<VoiceQuestion>): null {
    return null;
}
