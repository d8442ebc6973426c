import type { AuditAction } from '@dispatch/common/api/audit';
import type { LucideIcon } from 'lucide-react-native';
import Ambulance from 'lucide-react-native/icons/ambulance';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Headset from 'lucide-react-native/icons/headset';
import IdCard from 'lucide-react-native/icons/id-card';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Phone from 'lucide-react-native/icons/phone';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Siren from 'lucide-react-native/icons/siren';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { Tone } from '../../ui/tokens';

interface AuditAppearance {
  icon: LucideIcon;
  tone: Tone;
}

const APPEARANCES_BY_ENTITY: Record<string, AuditAppearance> = {
  alert: { icon: Megaphone, tone: 'warning' },
  assignment: { icon: Ambulance, tone: 'progress' },
  hotline: { icon: Phone, tone: 'success' },
  incident: { icon: Siren, tone: 'danger' },
  office_numbers: { icon: Headset, tone: 'progress' },
  road: { icon: CircleMinus, tone: 'danger' },
  station: { icon: Warehouse, tone: 'rescue' },
  unit: { icon: Ambulance, tone: 'rescue' },
  user: { icon: IdCard, tone: 'disaster' },
};

export function getAuditAppearance(action: AuditAction): AuditAppearance {
  const [entity = ''] = action.split('.');
  return APPEARANCES_BY_ENTITY[entity] ?? { icon: ScrollText, tone: 'neutral' };
}
