import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Unlink from 'lucide-react-native/icons/unlink';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';

export function LinkingFacts() {
  return (
    <Section title="How linking works">
      <ListCard>
        <ListRow
          icon={KeyRound}
          title="You sign in at your broker"
          subtitle="Fourscore never sees your password"
        />
        <ListRow
          icon={CircleCheck}
          title="You confirm every order"
          subtitle="Your money stays with your broker"
        />
        <ListRow icon={Unlink} title="Unlink at any time" subtitle="From the Live portfolio" />
      </ListCard>
    </Section>
  );
}
