import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ListCard} from '../../../components/ListCard.js';
import {ListRow} from '../../../components/ListRow.js';
import {SectionLabel} from '../../../components/SectionLabel.js';
import {SPACING} from '../../../theme/index.js';

/** What the pack holds, for a phone that cannot show it yet. */
export function CategoryList({categories}) {
  const {t, i18n} = useTranslation('sketches');
  return (
    <View style={styles.section}>
      <SectionLabel title={t('categories')} />
      <ListCard>
        {categories.map(({id, name, sketchCount}) => (
          <ListRow
            key={id}
            title={name[i18n.language]}
            value={t('sketchCount', {count: sketchCount})}
          />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({section: {marginTop: SPACING.md}});
