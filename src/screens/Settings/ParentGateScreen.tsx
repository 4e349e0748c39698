import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconBadge} from '../../components/IconBadge';
import {MeasuredView} from '../../components/MeasuredView';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useScreenSize} from '../../hooks/useScreenSize';
import {useNavigator} from '../../navigation/useNavigator';
import {COLORS, HUES} from '../../styles/colors';
import {GateEquation} from './Gate/GateEquation';
import {Keypad} from './Gate/Keypad';
import {useParentGate} from './Gate/useParentGate';

const MAX_LOCK_SIZE = 84;
const MIN_LOCK_SIZE = 24;

export function ParentGateScreen(): ReactElement {
    const {t} = useTranslation();
    const navigator = useNavigator();
    const {isLandscape, scale, gap} = useScreenSize();
    const gate = useParentGate(() => navigator.replaceStack({name: 'Settings/Menu'}));
    const hasMissed = gate.missCount > 0;

    return (
        <Screen isFullWidth>
            <ScreenHeader isModalRoot />
            <View style={[styles.content, isLandscape && styles.landscapeContent, {gap: gap * 2}]}>
                <View style={[styles.pane, {gap: gap / 2}]}>
                    <MeasuredView style={{minHeight: MIN_LOCK_SIZE, maxHeight: MAX_LOCK_SIZE * scale}}>
                        {size => <IconBadge icon="lock" hue="blue" variant="tint" size={size.height} />}
                    </MeasuredView>
                    <AppText variant="title" role="heading" numberOfLines={1} isCentered>
                        {t('gate.title')}
                    </AppText>
                    <AppText
                        variant="body"
                        color={hasMissed ? HUES.red.text : COLORS.secondaryText}
                        numberOfLines={1}
                        isCentered>
                        {t(hasMissed ? 'gate.retry' : 'gate.instruction')}
                    </AppText>
                    <GateEquation
                        key={gate.missCount}
                        challenge={gate.challenge}
                        answer={gate.answer}
                        shakesOnMount={hasMissed}
                    />
                </View>
                <View style={isLandscape && styles.pane}>
                    <Keypad onDigit={gate.appendDigit} onDelete={gate.deleteDigit} onSubmit={gate.submitAnswer} />
                </View>
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: {flex: 1, alignSelf: 'center', width: '100%', maxWidth: 480, maxHeight: 900},
    landscapeContent: {flexDirection: 'row', maxWidth: 960},
    pane: {flex: 1, justifyContent: 'center'},
});
