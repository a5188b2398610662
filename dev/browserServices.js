/** Browser stand-ins for the services in src/context/ServicesContext.js. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import {createSampleStorage} from './samples';

export const createBrowserServices = async sampleName => ({
  storage: sampleName ? await createSampleStorage(sampleName) : AsyncStorage,
  clipboard: {setString: text => navigator.clipboard.writeText(text)},
  share: {share: ({message}) => navigator.share({text: message})},
  splash: {hide: () => {}},
});
