import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import ReorderableList, {
  reorderItems,
  useReorderableDrag,
} from 'react-native-reorderable-list';
import {scheduleOnRN} from 'react-native-worklets';

import {useServices} from '../hooks/useServices.js';
import {createStyles, SIZES, SPACING} from '../theme/index.js';
import {IconButton} from './IconButton.js';
import {ListRow} from './ListRow.js';

const LONG_PRESS_DURATION_MS = 200;
// The pan starts after the long press, so that it takes neither scrolling nor swipe back.
const PAN_DELAY_MS = LONG_PRESS_DURATION_MS + 20;
// Longer than the list's drop animation, after which it calls onReorder.
const DROP_TIMEOUT_MS = 600;

function ReorderRow({row, index, rowCount, onMove}) {
  const {t} = useTranslation('measurements');
  const styles = useStyles();
  const {haptics} = useServices();
  const startDrag = useReorderableDrag();

  function handleLongPress() {
    haptics.playKeyPress();
    startDrag();
  }

  return (
    <View style={styles.row}>
      <Pressable
        role="listitem"
        delayLongPress={LONG_PRESS_DURATION_MS}
        style={styles.handle}
        onLongPress={handleLongPress}>
        <ListRow
          isBold
          icon="reorder-three"
          iconColor="textMuted"
          title={row.title}
          subtitle={row.subtitle}
        />
      </Pressable>
      <IconButton
        icon="arrow-up"
        color="link"
        label={t('order.moveUp', {name: row.title})}
        isDisabled={index === 0}
        onPress={() => onMove({from: index, to: index - 1})}
      />
      <IconButton
        icon="arrow-down"
        color="link"
        label={t('order.moveDown', {name: row.title})}
        isDisabled={index === rowCount - 1}
        onPress={() => onMove({from: index, to: index + 1})}
      />
    </View>
  );
}

/** Reorders `rows`, a list of `{id, title, subtitle}`, by dragging or by buttons. `onReorder` receives the ids. */
export function ReorderList({rows, onReorder}) {
  const [panGesture] = useState(() =>
    Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS),
  );
  const [pendingMove, setPendingMove] = useState(null);
  const [listKey, setListKey] = useState(0);

  function moveRow({from, to}) {
    setPendingMove(null);
    onReorder(reorderItems(rows, from, to).map(row => row.id));
  }

  function handleDragEnd({from, to}) {
    'worklet';
    if (from !== to) {
      scheduleOnRN(setPendingMove, {from, to});
    }
  }

  // When a row is dropped exactly on its new offset, ReorderableList 0.18 never
  // calls onReorder and leaves the rows displaced. A remount resets them.
  const completePendingMove = useEffectEvent(() => {
    moveRow(pendingMove);
    setListKey(listKey + 1);
  });
  useEffect(() => {
    if (pendingMove) {
      const timerId = setTimeout(() => completePendingMove(), DROP_TIMEOUT_MS);
      return () => clearTimeout(timerId);
    }
  }, [pendingMove]);

  return (
    <ReorderableList
      key={listKey}
      data={rows}
      keyExtractor={row => row.id}
      panGesture={panGesture}
      renderItem={({item: row, index}) => (
        <ReorderRow
          row={row}
          index={index}
          rowCount={rows.length}
          onMove={moveRow}
        />
      )}
      onDragEnd={handleDragEnd}
      onReorder={moveRow}
    />
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderBottomWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: {flex: 1, paddingLeft: SPACING.lg},
}));
