import {type Dispatch, useReducer} from 'react';
import {getFood} from '../../../../data/foods';
import type {VoiceQuestion} from '../../../../entities/Question';
import {useReportAfterPaint} from '../../../../hooks/useReportAfterPaint';
import {
    INITIAL_VOICE_STATE,
    reduceVoiceState,
    type VoiceAction,
    type VoiceState,
} from '../../../../rules/voiceAttempts';
import type {BoardProps} from '../BoardProps';
import {useMicrophonePermission} from './useMicrophonePermission';
import {useRecognition} from './useRecognition';

/** Connects the attempts reducer to the permission and the recogniser, and reports its final status as the answer. */
export function useVoiceAttempts(props: BoardProps<VoiceQuestion>): [VoiceState, Dispatch<VoiceAction>] {
    const {question, isPaused, onAnswer} = props;
    const [state, dispatchVoice] = useReducer(reduceVoiceState, INITIAL_VOICE_STATE);
    const {status} = state;
    const finalStatus = status === 'correct' || status === 'revealed' ? status : null;

    useMicrophonePermission(status, dispatchVoice);
    useRecognition(getFood(question.targetId), status === 'listening' && !isPaused, dispatchVoice);
    useReportAfterPaint(finalStatus, () => onAnswer(question.targetId, finalStatus === 'correct'), isPaused);

    return [state, dispatchVoice];
}
