import {View} from 'react-native';

import {ListCard} from '../../components/ListCard.js';
import {SectionLabel} from '../../components/SectionLabel.js';

export function SettingsSection({title, children}) {
  return (
    <View>
      <SectionLabel title={title} />
      <ListCard>{children}</ListCard>
    </View>
  );
}
