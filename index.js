import {startNativeApp} from './src/app/startNativeApp';
import {createNativeServices} from './src/services/native/createNativeServices';

startNativeApp(createNativeServices());
