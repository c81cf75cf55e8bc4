import ArchiveIcon from 'lucide-react-native/icons/archive';
import CameraIcon from 'lucide-react-native/icons/camera';
import CloudSunIcon from 'lucide-react-native/icons/cloud-sun';
import LanguagesIcon from 'lucide-react-native/icons/languages';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import ThermometerIcon from 'lucide-react-native/icons/thermometer';

/** The outline of the Privacy screen. Each `name` is part of a translation key. */
export const PRIVACY_SECTIONS = [
  {
    name: 'sent',
    topics: [
      {
        name: 'weather',
        icon: CloudSunIcon,
        links: [{ name: 'openMeteoTerms', url: 'https://open-meteo.com/en/terms' }],
      },
      {
        name: 'map',
        icon: MapIcon,
        links: [{ name: 'googlePrivacy', url: 'https://policies.google.com/privacy' }],
      },
      { name: 'placeNames', icon: MapPinIcon },
      { name: 'backups', icon: ArchiveIcon },
    ],
  },
  {
    name: 'kept',
    topics: [
      { name: 'savedData', icon: SmartphoneIcon },
      { name: 'photos', icon: CameraIcon },
    ],
  },
  {
    name: 'credits',
    topics: [
      {
        name: 'weatherCredit',
        icon: ThermometerIcon,
        links: [
          { name: 'openMeteo', url: 'https://open-meteo.com/' },
          { name: 'license', url: 'https://creativecommons.org/licenses/by/4.0/' },
        ],
      },
      {
        name: 'appCredit',
        icon: LanguagesIcon,
        links: [{ name: 'lucide', url: 'https://lucide.dev/license' }],
      },
    ],
  },
];
