import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {SpeakerButton} from '../../../components/SpeakerButton';
import type {Question} from '../../../entities/Question';
import {useInstruction} from '../../../hooks/useInstruction';
import {SPACING} from '../../../styles/metrics';

type Props = {
    question: Question;
    isSpeakerDisabled?: boolean;
    /** Puts the text below the speaker, in a narrow column. */
    isStacked?: boolean;
};

export function Instruction({question, isSpeakerDisabled, isStacked}: Props): ReactElement {
    const instruction = useInstruction(question);

    return (
        <View style={isStacked ? styles.column : styles.row}>
            <SpeakerButton phrase={instruction} isDisabled={isSpeakerDisabled} />
            <AppText
                variant={isStacked ? 'section' : 'title'}
                role="heading"
                numberOfLines={isStacked ? 4 : 2}
                isCentered={isStacked}>
                {instruction.text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    column: {width: '37%', alignItems: 'center', justifyContent: 'center', gap: SPACING.small},
    row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.medium},
});
