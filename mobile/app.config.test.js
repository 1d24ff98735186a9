import createAppConfig from './app.config.js';

const CRASHLYTICS_PACKAGE = '@react-native-firebase/crashlytics';
const FIREBASE_ENVIRONMENT = {
  GOOGLE_SERVICES_JSON: './google-services.json',
  GOOGLE_SERVICE_INFO_PLIST: './GoogleService-Info.plist',
};
const RELEASE_ENVIRONMENT = {
  ...FIREBASE_ENVIRONMENT,
  NODE_ENV: 'production',
  SOKUTEN_API_URL: 'https://sokuten.example',
};

function loadAppConfig(environment) {
  jest.replaceProperty(process, 'env', environment);
  return createAppConfig();
}

function loadAutolinkingConfig(environment) {
  jest.replaceProperty(process, 'env', environment);
  jest.resetModules();
  return require('./react-native.config.js').default;
}

afterEach(() => jest.restoreAllMocks());

describe('the motion text that App Store Connect requires', () => {
  test('is in Info.plist', () => {
    expect(loadAppConfig({}).ios.infoPlist).toHaveProperty(
      'NSMotionUsageDescription',
    );
  });

  test.each([
    ['expo-location', {motionUsagePermission: false}],
    ['expo-sensors', {motionPermission: false}],
  ])('is not deleted by the plugin %s', (pluginName, deletingOptions) => {
    expect(loadAppConfig({}).plugins).not.toContainEqual([
      pluginName,
      expect.objectContaining(deletingOptions),
    ]);
  });
});

test('has each permission text in both languages', () => {
  const {en, ja} = loadAppConfig({}).locales;

  expect(Object.keys(ja.ios)).toEqual(Object.keys(en.ios));
});

describe('without a Firebase project', () => {
  test('omits the Crashlytics plugin', () => {
    expect(loadAppConfig({}).plugins).not.toContain(CRASHLYTICS_PACKAGE);
  });

  test('disables crash reports', () => {
    expect(loadAppConfig({}).extra.hasFirebase).toBe(false);
  });

  test.each(['@react-native-firebase/app', CRASHLYTICS_PACKAGE])(
    'does not link %s',
    packageName => {
      const {dependencies} = loadAutolinkingConfig({});

      expect(dependencies[packageName].platforms).toEqual({
        android: null,
        ios: null,
      });
    },
  );
});

describe('with a Firebase project', () => {
  test('adds the Crashlytics plugin with each platform’s file', () => {
    expect(loadAppConfig(FIREBASE_ENVIRONMENT)).toMatchObject({
      android: {googleServicesFile: './google-services.json'},
      ios: {googleServicesFile: './GoogleService-Info.plist'},
      plugins: expect.arrayContaining([CRASHLYTICS_PACKAGE]),
    });
  });

  test('enables crash reports', () => {
    expect(loadAppConfig(FIREBASE_ENVIRONMENT).extra.hasFirebase).toBe(true);
  });

  test('links every package', () => {
    expect(loadAutolinkingConfig(FIREBASE_ENVIRONMENT).dependencies).toEqual(
      {},
    );
  });

  test('refuses one file without the other', () => {
    const environment = {GOOGLE_SERVICES_JSON: './google-services.json'};

    expect(() => loadAppConfig(environment)).toThrow('must be set together');
  });
});

describe('the server’s address', () => {
  test('loses its trailing slash', () => {
    const {extra} = loadAppConfig({
      SOKUTEN_API_URL: 'https://sokuten.example/',
    });

    expect(extra.apiUrl).toBe('https://sokuten.example');
  });

  test('must have a scheme', () => {
    const environment = {SOKUTEN_API_URL: 'sokuten.example:3000'};

    expect(() => loadAppConfig(environment)).toThrow(
      'SOKUTEN_API_URL must be a URL',
    );
  });

  test('has the development server’s port', () => {
    const {extra} = loadAppConfig({EXPO_PUBLIC_API_PORT: '3100'});

    expect(extra.developmentApiPort).toBe(3100);
  });
});

describe('a release build', () => {
  test('accepts an HTTPS address and a Firebase project', () => {
    expect(() => loadAppConfig(RELEASE_ENVIRONMENT)).not.toThrow();
  });

  test.each(['http://sokuten.example', undefined])(
    'refuses the address %s',
    url => {
      const environment = {...RELEASE_ENVIRONMENT, SOKUTEN_API_URL: url};

      expect(() => loadAppConfig(environment)).toThrow('must be an HTTPS URL');
    },
  );

  test('refuses a missing Firebase project', () => {
    const environment = {
      NODE_ENV: 'production',
      SOKUTEN_API_URL: 'https://sokuten.example',
    };

    expect(() => loadAppConfig(environment)).toThrow(
      'GOOGLE_SERVICE_INFO_PLIST must be set in a release build',
    );
  });
});
