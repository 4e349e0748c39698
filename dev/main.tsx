import {createRoot} from 'react-dom/client';
import {initializeApp} from '../src/app/initializeApp';
import {enablePressOnRelease} from './enablePressOnRelease';
import {Preview} from './Preview';
import {createPreviewServices} from './services/createPreviewServices';
import {suppressTouchHoverEvents} from './suppressTouchHoverEvents';

const container = document.getElementById('root');
if (!container) {
    throw new Error('index.html has no element with id "root"');
}

enablePressOnRelease();
suppressTouchHoverEvents();

const services = createPreviewServices();
const app = await initializeApp(services);
createRoot(container).render(<Preview app={app} services={services} />);
