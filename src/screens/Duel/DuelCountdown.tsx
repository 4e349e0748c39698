import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {CountdownRing} from '../../components/CountdownRing';
import {PopIn} from '../../components/motion/PopIn';
import {usePausableTimeout} from '../../hooks/usePausableTimeout';
import {useScreenSize} from '../../hooks/useScreenSize';
import {DuelLayout} from './DuelLayout';
import {EmptyOptions} from './EmptyOptions';

const STEP_COUNT = 3;
const STEP_DURATION_MS = 800;

type StepProps = {count: number; isPaused: boolean; onElapse: () => void};

function CountdownStep({count, isPaused, onElapse}: StepProps): ReactElement {
    const {scale} = useScreenSize();
    usePausableTimeout(onElapse, STEP_DURATION_MS, isPaused);

    return (
        <CountdownRing size={120 * scale} hue="green" durationMs={STEP_DURATION_MS} isPaused={isPaused}>
            <PopIn initialScale={0.3}>
                <AppText variant="display">{count}</AppText>
            </PopIn>
        </CountdownRing>
    );
}

type Props = {isPaused: boolean; onFinish: () => void};

export function DuelCountdown({isPaused, onFinish}: Props): ReactElement {
    const {t} = useTranslation();
    const [count, setCount] = useState(STEP_COUNT);

    return (
        <DuelLayout renderOptions={() => <EmptyOptions />}>
            <CountdownStep
                key={count}
                count={count}
                isPaused={isPaused}
                onElapse={count === 1 ? onFinish : () => setCount(count - 1)}
            />
            <AppText variant="option" role="heading" isCentered>
                {t('duel.getReady')}
            </AppText>
        </DuelLayout>
    );
}
