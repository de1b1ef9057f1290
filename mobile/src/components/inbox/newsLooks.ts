import type { NewsKind } from '@cengia/core/inbox';
import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Heart from 'lucide-react-native/icons/heart';
import Mountain from 'lucide-react-native/icons/mountain';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import RouteIcon from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCog from 'lucide-react-native/icons/user-cog';
import Users from 'lucide-react-native/icons/users';

import type { Tone } from '@/src/theme/tokens';

export const NEWS_LOOKS: Record<NewsKind, { icon: LucideIcon; tone: Tone }> = {
  route_closed: { icon: TriangleAlert, tone: 'alarm' },
  outing_warning: { icon: CalendarX, tone: 'alarm' },
  outing_changed: { icon: CalendarClock, tone: 'rust' },
  outing_answered: { icon: CalendarCheck, tone: 'sky' },
  badge_earned: { icon: Award, tone: 'rust' },
  photo_liked: { icon: Heart, tone: 'rust' },
  group_joined: { icon: Users, tone: 'sky' },
  group_changed: { icon: UserCog, tone: 'sky' },
  correction_decided: { icon: PencilLine, tone: 'pine' },
  line_decided: { icon: RouteIcon, tone: 'pine' },
  proposal_decided: { icon: Mountain, tone: 'pine' },
  content_hidden: { icon: EyeOff, tone: 'faint' },
};
