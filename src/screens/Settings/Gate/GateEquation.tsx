import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Reaction} from '../../../components/motion/Reaction';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useScreenSize} from '../../../hooks/useScreenSize';
import type {GateChallenge} from '../../../rules/parentGate';

// The equation already fills a phone's width, so it does not follow the system font scale.
const NUMBER_TEXT_PROPS = {variant: 'display', language: 'en', allowFontScaling: false} as const;

type Props = {challenge: GateChallenge; answer: string; shakesOnMount: boolean};

export function GateEquation({challenge, answer, shakesOnMount}: Props): ReactElement {
    const {t} = useTranslation();
    const {scale, gap} = useScreenSize();
    const answerLabel = t('gate.answer', {answer});

    useAnnouncement(answer === '' ? null : answerLabel);

    return (
        <Reaction outcome={shakesOnMount ? 'wrong' : null} style={[styles.row, {gap, marginTop: gap}]}>
            <AppText {...NUMBER_TEXT_PROPS} testID="gate-challenge">
                {`${challenge.firstAddend} + ${challenge.secondAddend} =`}
            </AppText>
            <View accessible aria-label={answerLabel}>
                <Card
                    variant="outlined"
                    style={{minWidth: 108 * scale, minHeight: 76 * scale}}
                    faceStyle={styles.answerFace}>
                    <AppText {...NUMBER_TEXT_PROPS}>{answer}</AppText>
                </Card>
            </View>
        </Reaction>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center'},
    answerFace: {alignItems: 'center', justifyContent: 'center'},
});
