import type { Category } from '@shikena/domain/catalogue';
import type { LucideIcon } from 'lucide-react-native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Tv from 'lucide-react-native/icons/tv';
import Wallet from 'lucide-react-native/icons/wallet';
import Wifi from 'lucide-react-native/icons/wifi';
import Zap from 'lucide-react-native/icons/zap';
import { gradients, type Gradient } from '../../theme/tokens';

export type ServiceLook = { icon: LucideIcon; gradient: Gradient };

export const SERVICE_LOOKS: Record<Category | 'funding' | 'support', ServiceLook> = {
  airtime: { icon: Phone, gradient: gradients.emerald },
  data: { icon: Wifi, gradient: gradients.orange },
  tv: { icon: Tv, gradient: gradients.amber },
  electricity: { icon: Zap, gradient: gradients.amber },
  exam: { icon: GraduationCap, gradient: gradients.emerald },
  support: { icon: MessageCircle, gradient: gradients.orange },
  funding: { icon: Wallet, gradient: gradients.emerald },
};
