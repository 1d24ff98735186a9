import {View} from 'react-native';

import {ListCard} from './ListCard.js';
import {SectionLabel} from './SectionLabel.js';

/** A card of rows under a label. */
export function ListSection({title, style, children}) {
  return (
    <View style={style}>
      <SectionLabel title={title} />
      <ListCard>{children}</ListCard>
    </View>
  );
}
