import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist, withPlugins } from 'expo/config-plugins';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

/** Each `name` matches a widget that `src/adapters/widgets` draws. */
const WIDGETS = [
  {
    name: 'TodaysFavorite',
    label: 'Today’s Favourite',
    description: 'A favourite pattern to practise, one tap from playing.',
    previewImage: './assets/widget-preview-favorite.png',
  },
  {
    name: 'TodaysWorkouts',
    label: 'Today’s Workouts',
    description: 'How much you have juggled today and over the last week.',
    previewImage: './assets/widget-preview-workouts.png',
  },
] as const;

const IOS_FAMILIES = [
  'systemSmall',
  'systemMedium',
  'accessoryCircular',
  'accessoryRectangular',
  'accessoryInline',
];

/** The shortest period that Android allows. It bounds the delay of the midnight rollover. */
const ANDROID_UPDATE_PERIOD_MS = 30 * 60 * 1000;

const ANDROID_OPTIONS: WithAndroidWidgetsParams = {
  fonts: ['./node_modules/@expo-google-fonts/space-grotesk/700Bold/SpaceGrotesk_700Bold.ttf'],
  widgets: WIDGETS.map((widget) => ({
    ...widget,
    minWidth: '110dp',
    minHeight: '110dp',
    targetCellWidth: 2,
    targetCellHeight: 2,
    resizeMode: 'horizontal',
    updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
  })),
};

/** expo-widgets always declares push notifications and Live Activities; the app uses neither. */
function withoutUnusedCapabilities(config: ExpoConfig): ExpoConfig {
  const entitlementsConfig = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(entitlementsConfig, (mod) => {
    mod.modResults.NSSupportsLiveActivities = false;
    return mod;
  });
}

/** Declares both widgets on both platforms. */
export default function withWidgets(config: ExpoConfig): ExpoConfig {
  const iosOptions = {
    bundleIdentifier: `${config.ios?.bundleIdentifier}.widgets`,
    groupIdentifier: `group.${config.ios?.bundleIdentifier}`,
    widgets: WIDGETS.map(({ name, label, description }) => ({
      name,
      displayName: label,
      description,
      ios: { supportedFamilies: IOS_FAMILIES, contentMarginsDisabled: true },
    })),
  };
  return withPlugins(config, [
    withoutUnusedCapabilities,
    ['expo-widgets', iosOptions],
    ['react-native-android-widget', ANDROID_OPTIONS],
  ]);
}
