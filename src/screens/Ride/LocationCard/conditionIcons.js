import CloudIcon from 'lucide-react-native/icons/cloud';
import CloudDrizzleIcon from 'lucide-react-native/icons/cloud-drizzle';
import CloudFogIcon from 'lucide-react-native/icons/cloud-fog';
import CloudHailIcon from 'lucide-react-native/icons/cloud-hail';
import CloudLightningIcon from 'lucide-react-native/icons/cloud-lightning';
import CloudMoonIcon from 'lucide-react-native/icons/cloud-moon';
import CloudRainIcon from 'lucide-react-native/icons/cloud-rain';
import CloudRainWindIcon from 'lucide-react-native/icons/cloud-rain-wind';
import CloudSnowIcon from 'lucide-react-native/icons/cloud-snow';
import CloudSunIcon from 'lucide-react-native/icons/cloud-sun';
import MoonIcon from 'lucide-react-native/icons/moon';
import SunIcon from 'lucide-react-native/icons/sun';

/** Keyed by the result of `getWeatherCondition`. `color` is a color token. */
export const CONDITION_ICONS = {
  clear: { icon: SunIcon, nightIcon: MoonIcon, color: 'sun' },
  partlyCloudy: { icon: CloudSunIcon, nightIcon: CloudMoonIcon, color: 'secondaryText' },
  overcast: { icon: CloudIcon, color: 'secondaryText' },
  fog: { icon: CloudFogIcon, color: 'secondaryText' },
  drizzle: { icon: CloudDrizzleIcon, color: 'rain' },
  lightRain: { icon: CloudRainIcon, color: 'rain' },
  rain: { icon: CloudRainIcon, color: 'rain' },
  heavyRain: { icon: CloudRainWindIcon, color: 'rain' },
  showers: { icon: CloudRainWindIcon, color: 'rain' },
  freezingRain: { icon: CloudHailIcon, color: 'rain' },
  snow: { icon: CloudSnowIcon, color: 'rain' },
  thunderstorm: { icon: CloudLightningIcon, color: 'rain' },
};
