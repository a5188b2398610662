/** The browser entry. `?sample=home|shop|full` opens a sample worksheet. */
import {AppRegistry} from 'react-native';
import appConfig from '../app.json';
import App from '../src/App';
import {createBrowserServices} from './browserServices';
import {loadFonts} from './loadFonts';

const startApp = async () => {
  const sampleName = new URLSearchParams(location.search).get('sample');
  const [services] = await Promise.all([
    createBrowserServices(sampleName),
    loadFonts(),
  ]);
  AppRegistry.registerComponent(appConfig.name, () => App);
  AppRegistry.runApplication(appConfig.name, {
    rootTag: document.getElementById('root'),
    initialProps: {services},
  });
};

startApp();
