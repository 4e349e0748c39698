import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconBadge} from '../../components/IconBadge';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useScreenSize} from '../../hooks/useScreenSize';
import {useNavigator} from '../../navigation/useNavigator';
import {COLORS, HUES} from '../../styles/colors';
import {GateEquation} from './Gate/GateEquation';
import {Keypad} from './Gate/Keypad';
import {useParentGate} from './Gate/useParentGate';

const MAX_WIDTH = 480;
/** The lock's diameter as a fraction of the screen height. */
const LOCK_HEIGHT_RATIO = 0.095;

export function ParentGateScreen(): ReactElement {
    const {t} = useTranslation();
    const navigator = useNavigator();
    const {height, gap} = useScreenSize();
    const gate = useParentGate(() => navigator.replaceStack({name: 'Settings/Menu'}));
    const hasMissed = gate.missCount > 0;

    return (
        <Screen>
            <ScreenHeader isModalRoot />
            <View style={[styles.content, {gap}]}>
                <View style={[styles.prompt, {gap: gap / 2}]}>
                    <IconBadge icon="lock" hue="blue" variant="tint" size={height * LOCK_HEIGHT_RATIO} />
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
                <Keypad onDigit={gate.appendDigit} onDelete={gate.deleteDigit} onSubmit={gate.submitAnswer} />
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: {flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTH},
    prompt: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
