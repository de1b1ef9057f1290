import type { Condition } from '@cengia/core/conditions';
import type { LucideIcon } from 'lucide-react-native';
import Droplets from 'lucide-react-native/icons/droplets';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import Users from 'lucide-react-native/icons/users';

export const conditionIcons: Record<Condition, LucideIcon> = {
  dry: Sun,
  wet_rock: Droplets,
  snow_or_ice: Snowflake,
  damaged_cable: Unlink,
  rockfall: TriangleAlert,
  crowded: Users,
};
