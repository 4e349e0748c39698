import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {SpeakerButton} from '../../../components/SpeakerButton';
import type {Question} from '../../../entities/Question';
import {useInstruction} from '../../../hooks/useInstruction';
import {SPACING} from '../../../styles/metrics';

type Props = {question: Question; isSpeakerDisabled?: boolean};

export function Instruction({question, isSpeakerDisabled}: Props): ReactElement {
    const instruction = useInstruction(question);

    return (
        <View style={styles.row}>
            <SpeakerButton phrase={instruction} isDisabled={isSpeakerDisabled} />
            <AppText variant="title" role="heading" numberOfLines={2}>
                {instruction.text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.medium},
});
