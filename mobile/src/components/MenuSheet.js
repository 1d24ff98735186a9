import {View} from 'react-native';

import {ListRow} from './ListRow.js';
import {Sheet} from './Sheet.js';

/** The sheet of `useDialogs().showMenu`. */
export function MenuSheet({title, subtitle, actions, onClose}) {
  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <View>
        {actions.filter(Boolean).map(action => (
          <ListRow
            key={action.title}
            icon={action.icon}
            iconColor={action.isDestructive ? 'danger' : 'link'}
            title={action.title}
            titleColor={action.isDestructive ? 'danger' : 'text'}
            subtitle={action.subtitle}
            isDisabled={action.isDisabled}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
