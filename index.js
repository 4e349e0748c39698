import 'react-native-get-random-values';
import {startNativeApp} from './src/app/startNativeApp';
import {createNativeServices} from './src/services/native/createNativeServices';

startNativeApp(createNativeServices());
