import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../../components/AppText';
import {Romanization} from '../../../../components/Romanization';
import {SpeakerButton} from '../../../../components/SpeakerButton';
import type {PhotoQuestion} from '../../../../entities/Question';
import {useContentWidth} from '../../../../hooks/useContentWidth';
import {useFoodLabels} from '../../../../hooks/useFoodLabels';
import {useInstruction} from '../../../../hooks/useInstruction';
import {useTouchSize} from '../../../../hooks/useTouchSize';
import {COLORS} from '../../../../styles/colors';
import {SPACING} from '../../../../styles/metrics';
import type {BoardProps} from '../BoardProps';
import {PictureOptionGrid} from './PictureOptionGrid';

export function PhotoBoard(props: BoardProps<PhotoQuestion>): ReactElement {
    const contentWidth = useContentWidth();
    const speakerSize = useTouchSize();
    const instruction = useInstruction(props.question);
    const getFoodLabels = useFoodLabels();
    const {name, romanization} = getFoodLabels(props.question.targetId);

    return (
        <>
            <View style={styles.prompt}>
                <AppText variant="body" color={COLORS.secondaryText}>
                    {instruction.text}
                </AppText>
                <View style={styles.nameRow}>
                    <SpeakerButton phrase={name} />
                    <AppText
                        variant="display"
                        fitWidth={contentWidth - speakerSize - SPACING.large}
                        role="heading"
                        language={name.language}
                        numberOfLines={2}>
                        {name.text}
                    </AppText>
                </View>
                <Romanization text={romanization} variant="body" />
            </View>
            <PictureOptionGrid {...props} />
        </>
    );
}

const styles = StyleSheet.create({
    prompt: {alignItems: 'center', gap: SPACING.tiny, paddingTop: SPACING.small},
    nameRow: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.large},
});
