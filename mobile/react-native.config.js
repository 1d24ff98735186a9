import {readFirebaseFiles} from './config/buildSettings.js';

const UNLINKED = {platforms: {android: null, ios: null}};
const UNLINKED_FIREBASE = {
  '@react-native-firebase/app': UNLINKED,
  '@react-native-firebase/crashlytics': UNLINKED,
};

// Firebase's native build steps fail without its files.
export default {
  dependencies: readFirebaseFiles(process.env) ? {} : UNLINKED_FIREBASE,
};
