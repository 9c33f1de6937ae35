import type { LucideIcon } from 'lucide-react-native';
import Bitcoin from 'lucide-react-native/icons/bitcoin';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import Calculator from 'lucide-react-native/icons/calculator';
import Car from 'lucide-react-native/icons/car';
import CarFront from 'lucide-react-native/icons/car-front';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gem from 'lucide-react-native/icons/gem';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Phone from 'lucide-react-native/icons/phone';
import Plane from 'lucide-react-native/icons/plane';
import Receipt from 'lucide-react-native/icons/receipt';
import Repeat from 'lucide-react-native/icons/repeat';
import Scale from 'lucide-react-native/icons/scale';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Sunset from 'lucide-react-native/icons/sunset';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Users from 'lucide-react-native/icons/users';
import Vault from 'lucide-react-native/icons/vault';
import type { ReactNode } from 'react';

import type { CategoryId } from '../core/records/categories';
import type { AccentName } from '../theme/colors';
import { IconTile } from './IconTile';

export const CATEGORY_APPEARANCES: Record<CategoryId, { icon: LucideIcon; accent: AccentName }> = {
  bankAccount: { icon: Landmark, accent: 'blue' },
  investment: { icon: TrendingUp, accent: 'teal' },
  retirement: { icon: Sunset, accent: 'indigo' },
  crypto: { icon: Bitcoin, accent: 'gold' },
  creditCard: { icon: CreditCard, accent: 'purple' },
  loan: { icon: HandCoins, accent: 'rose' },
  bill: { icon: Receipt, accent: 'gray' },
  subscription: { icon: Repeat, accent: 'blue' },
  lifeInsurance: { icon: HeartHandshake, accent: 'rose' },
  healthInsurance: { icon: Stethoscope, accent: 'teal' },
  autoInsurance: { icon: Car, accent: 'indigo' },
  homeInsurance: { icon: House, accent: 'gold' },
  travelInsurance: { icon: Plane, accent: 'blue' },
  property: { icon: Building, accent: 'teal' },
  vehicle: { icon: CarFront, accent: 'blue' },
  collectible: { icon: Gem, accent: 'rose' },
  safeDepositBox: { icon: Vault, accent: 'gray' },
  idCard: { icon: IdCard, accent: 'purple' },
  legalDocument: { icon: Scale, accent: 'indigo' },
  taxRecord: { icon: Calculator, accent: 'gold' },
  businessRecord: { icon: Briefcase, accent: 'teal' },
  digitalAccount: { icon: KeyRound, accent: 'indigo' },
  beneficiary: { icon: Users, accent: 'rose' },
  contact: { icon: Phone, accent: 'teal' },
};

interface CategoryIconProps {
  category: CategoryId;
  size?: number;
}

export function CategoryIcon({ category, size }: CategoryIconProps): ReactNode {
  return <IconTile {...CATEGORY_APPEARANCES[category]} size={size} />;
}
