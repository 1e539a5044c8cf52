import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { Preview } from './Preview';

// Phones hide inactive screens by default, and a browser has to be told to.
enableScreens();

registerRootComponent(Preview);
