// Provides crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {AppRegistry, Share} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import appConfig from './app.json';
import App from './src/App';

const services = {
  storage: AsyncStorage,
  clipboard: Clipboard,
  share: Share,
  splash: BootSplash,
};

const PhoneApp = () => <App services={services} />;

AppRegistry.registerComponent(appConfig.name, () => PhoneApp);
