const DEFAULT_DEVELOPMENT_API_PORT = 3000;
const FIREBASE_VARIABLES = 'GOOGLE_SERVICES_JSON and GOOGLE_SERVICE_INFO_PLIST';

/** Returns the paths `{android, ios}` of the Firebase project's files, or null if there is no project. */
export function readFirebaseFiles(environment) {
  const android = environment.GOOGLE_SERVICES_JSON;
  const ios = environment.GOOGLE_SERVICE_INFO_PLIST;
  if (!android && !ios) {
    return null;
  }
  if (!android || !ios) {
    throw new Error(`${FIREBASE_VARIABLES} must be set together`);
  }
  return {android, ios};
}

function readApiUrl({SOKUTEN_API_URL: url}) {
  if (!url) {
    return undefined;
  }
  if (!/^https?:\/\//.test(url) || !URL.canParse(url)) {
    throw new Error(
      `SOKUTEN_API_URL must be a URL such as https://sokuten.example.com, got ${url}`,
    );
  }
  return url.replace(/\/+$/, '');
}

function listReleaseProblems({apiUrl, firebaseFiles}) {
  const problems = [];
  if (!apiUrl?.startsWith('https://')) {
    problems.push('SOKUTEN_API_URL must be an HTTPS URL in a release build');
  }
  if (!firebaseFiles) {
    problems.push(`${FIREBASE_VARIABLES} must be set in a release build`);
  }
  return problems;
}

/** Reads a build's settings, or throws an error that names each invalid variable. */
export function readBuildSettings(environment) {
  const settings = {
    apiUrl: readApiUrl(environment),
    developmentApiPort: Number(
      environment.EXPO_PUBLIC_API_PORT ?? DEFAULT_DEVELOPMENT_API_PORT,
    ),
    firebaseFiles: readFirebaseFiles(environment),
  };

  // Expo sets NODE_ENV whenever it makes a release bundle, also from Xcode and Gradle.
  const isRelease = environment.NODE_ENV === 'production';
  const problems = isRelease ? listReleaseProblems(settings) : [];
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
  return settings;
}
