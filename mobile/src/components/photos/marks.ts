import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ImageOff from 'lucide-react-native/icons/image-off';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { Mark } from '@/src/hooks/photos/usePhotoMark';
import type { Tone } from '@/src/theme/tokens';

export const MARK_LOOKS: Record<Mark, { icon: LucideIcon; tone: Tone }> = {
  featured: { icon: Sparkles, tone: 'rust' },
  waiting: { icon: CloudUpload, tone: 'faint' },
  sending: { icon: CloudUpload, tone: 'pine' },
  refused: { icon: CloudAlert, tone: 'alarm' },
  pending: { icon: Hourglass, tone: 'faint' },
  failed: { icon: ImageOff, tone: 'alarm' },
  private: { icon: Lock, tone: 'faint' },
  hidden: { icon: EyeOff, tone: 'alarm' },
};
