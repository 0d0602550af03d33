import Activity from 'lucide-react-native/icons/activity';
import Ban from 'lucide-react-native/icons/ban';
import Bed from 'lucide-react-native/icons/bed';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import Wind from 'lucide-react-native/icons/wind';

export const BED_STATUS_TONES = {
  occupied: 'neutral',
  free: 'success',
  cleaning: 'warning',
  blocked: 'neutral',
} as const;

export const BED_STATUS_ICONS = { occupied: User, free: Plus, cleaning: Sparkles, blocked: Ban };

export const WARD_KIND_ICONS = { general: Bed, icu: Activity, ventilator: Wind };
