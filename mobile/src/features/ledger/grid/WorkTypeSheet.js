import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';

import {Divider} from '../../../components/Divider.js';
import {ListRow} from '../../../components/ListRow.js';
import {Sheet} from '../../../components/Sheet.js';
import {SPACING} from '../../../theme/index.js';

/** Picks one of the ledger's work type `rows` to scroll to. */
export function WorkTypeSheet({rows, onSelect, onClose}) {
  const {t} = useTranslation('ledger');

  function selectRow(row) {
    onClose();
    onSelect(row);
  }

  return (
    <Sheet
      title={t('menu.goToWorkType')}
      isScrollable={false}
      onClose={onClose}>
      <FlatList
        data={rows}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.content}
        renderItem={({item: row}) => (
          <ListRow
            hasChevron
            title={row.workType.name}
            onPress={() => selectRow(row)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({content: {paddingHorizontal: SPACING.lg}});
