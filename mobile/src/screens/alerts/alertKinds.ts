import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Gauge from 'lucide-react-native/icons/gauge';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Users from 'lucide-react-native/icons/users';

import type { AlertKind } from '../../api/alerts';
import type { IconComponent } from '../../components/Icon';

interface AlertKindDetails {
  title: string;
  shortTitle: string;
  description: string;
  icon: IconComponent;
}

export const ALERT_KIND_DETAILS: Record<AlertKind, AlertKindDetails> = {
  score: {
    title: 'Score change',
    shortTitle: 'Score',
    description: 'Moves 10 points or changes band',
    icon: Gauge,
  },
  target: {
    title: 'Smart target',
    shortTitle: 'Target',
    description: 'Changes direction or moves 2 points',
    icon: Crosshair,
  },
  news: {
    title: 'News',
    shortTitle: 'News',
    description: 'A new story about the company',
    icon: Newspaper,
  },
  analyst: {
    title: 'Analyst change',
    shortTitle: 'Analysts',
    description: 'A new rating, target or consensus',
    icon: Users,
  },
  earnings: {
    title: 'Earnings',
    shortTitle: 'Earnings',
    description: 'Results, once they are reported',
    icon: CalendarCheck,
  },
};

export const ALERT_KINDS = Object.keys(ALERT_KIND_DETAILS) as AlertKind[];
