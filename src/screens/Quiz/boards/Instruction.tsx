import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {SpeakerButton} from '../../../components/SpeakerButton';
import type {Question} from '../../../entities/Question';
import {SPACING} from '../../../styles/metrics';
import {useInstruction} from './useInstruction';

type Props = {question: Question; isSpeakerDisabled?: boolean};

export const Instruction = memo(({question, isSpeakerDisabled}: Props): ReactElement => {
    const instruction = useInstruction(question);

    return (
        <View style={styles.row}>
            <SpeakerButton phrase={instruction} isDisabled={isSpeakerDisabled} />
            <AppText variant="title" role="heading" numberOfLines={2}>
                {instruction.text}
            </AppText>
        </View>
    );
});

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.medium},
});
