import type { LucideIcon } from 'lucide-react-native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Scan from 'lucide-react-native/icons/scan';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import { Platform } from 'react-native';

interface PrivacyTopic {
  icon: LucideIcon;
  title: string;
  paragraphs: readonly string[];
}

const ARCORE_DISCLOSURE =
  'AR runs on Google Play Services for AR. That service, which belongs to Google, sends identifiers and diagnostics to Google under the Google Privacy Policy.';

/** Widget props are in the app group's `UserDefaults`, which cannot be excluded from a backup. */
const IOS_WIDGET_DISCLOSURE =
  'One exception: your iCloud backup may include what the widgets show.';

/** The launcher reads widget images from an exported content provider that checks no caller. */
const ANDROID_WIDGET_DISCLOSURE =
  'Other apps on this device can see what a widget on your home screen shows.';

export function listPrivacyTopics(healthStoreName: string): PrivacyTopic[] {
  const isAndroid = Platform.OS === 'android';
  return [
    {
      icon: Smartphone,
      title: 'What you save',
      paragraphs: [
        'Favourites, workouts, recent patterns and settings are stored on this device. Deleting the app deletes them.',
        'They are left out of cloud backups, so export a backup in Settings before you change phones.',
        isAndroid ? ANDROID_WIDGET_DISCLOSURE : IOS_WIDGET_DISCLOSURE,
      ],
    },
    {
      icon: HeartPulse,
      title: 'Health',
      paragraphs: [
        `If you allow it, the app writes the time and estimated energy of each saved workout to ${healthStoreName}. It reads only your latest weight, to make that estimate.`,
        'Deleting a workout removes it there too. The app never uploads health data.',
      ],
    },
    {
      icon: Scan,
      title: 'Camera and photos',
      paragraphs: [
        'The camera is on only while AR is open. The app can add the pictures you save to your photos, and never looks at the rest.',
        ...(isAndroid ? [ARCORE_DISCLOSURE] : []),
      ],
    },
    {
      icon: Share,
      title: 'Sharing',
      paragraphs: [
        'A pattern link holds the notation, name and settings of that one pattern. Links, pictures and backup files go only where you send them.',
      ],
    },
    {
      icon: Store,
      title: 'Purchases',
      paragraphs: [
        `${isAndroid ? 'Google Play' : 'The App Store'} handles the payment for Pro. The app asks it for the price and whether you own Pro, and never sees your name or payment details.`,
      ],
    },
  ];
}
