import ambulanceDark from '../../../assets/map-icons/ambulance-dark.png';
import ambulanceLight from '../../../assets/map-icons/ambulance-light.png';
import cloudRainWindDark from '../../../assets/map-icons/cloud-rain-wind-dark.png';
import cloudRainWindLight from '../../../assets/map-icons/cloud-rain-wind-light.png';
import flameDark from '../../../assets/map-icons/flame-dark.png';
import flameLight from '../../../assets/map-icons/flame-light.png';
import heartPulseDark from '../../../assets/map-icons/heart-pulse-dark.png';
import heartPulseLight from '../../../assets/map-icons/heart-pulse-light.png';
import hospitalDark from '../../../assets/map-icons/hospital-dark.png';
import hospitalLight from '../../../assets/map-icons/hospital-light.png';
import lifeBuoyDark from '../../../assets/map-icons/life-buoy-dark.png';
import lifeBuoyLight from '../../../assets/map-icons/life-buoy-light.png';
import minusDark from '../../../assets/map-icons/minus-dark.png';
import minusLight from '../../../assets/map-icons/minus-light.png';
import navigation2Dark from '../../../assets/map-icons/navigation-2-dark.png';
import navigation2Light from '../../../assets/map-icons/navigation-2-light.png';
import shipDark from '../../../assets/map-icons/ship-dark.png';
import shipLight from '../../../assets/map-icons/ship-light.png';
import sirenDark from '../../../assets/map-icons/siren-dark.png';
import sirenLight from '../../../assets/map-icons/siren-light.png';
import truckDark from '../../../assets/map-icons/truck-dark.png';
import truckLight from '../../../assets/map-icons/truck-light.png';
import warehouseDark from '../../../assets/map-icons/warehouse-dark.png';
import warehouseLight from '../../../assets/map-icons/warehouse-light.png';
import type { ColorScheme } from '../../ui/tokens';
import type { MapIconName } from './map-icon-names';

/** Bundled with the app, so that markers keep their icons without a connection. */
export const MAP_IMAGES: Record<`${MapIconName}-${ColorScheme}`, number> = {
  'ambulance-dark': ambulanceDark,
  'ambulance-light': ambulanceLight,
  'cloud-rain-wind-dark': cloudRainWindDark,
  'cloud-rain-wind-light': cloudRainWindLight,
  'flame-dark': flameDark,
  'flame-light': flameLight,
  'heart-pulse-dark': heartPulseDark,
  'heart-pulse-light': heartPulseLight,
  'hospital-dark': hospitalDark,
  'hospital-light': hospitalLight,
  'life-buoy-dark': lifeBuoyDark,
  'life-buoy-light': lifeBuoyLight,
  'minus-dark': minusDark,
  'minus-light': minusLight,
  'navigation-2-dark': navigation2Dark,
  'navigation-2-light': navigation2Light,
  'ship-dark': shipDark,
  'ship-light': shipLight,
  'siren-dark': sirenDark,
  'siren-light': sirenLight,
  'truck-dark': truckDark,
  'truck-light': truckLight,
  'warehouse-dark': warehouseDark,
  'warehouse-light': warehouseLight,
};
