import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {ListRow} from '../../../components/ListRow.js';
import {ListSection} from '../../../components/ListSection.js';
import {SPACING} from '../../../theme/index.js';

/** The pack's categories and counts, shown while the pack is locked or not downloaded. */
export function CategoryList({categories}) {
  const {t, i18n} = useTranslation('sketches');
  return (
    <ListSection title={t('categories')} style={styles.section}>
      {categories.map(({id, name, sketchCount}) => (
        <ListRow
          key={id}
          title={name[i18n.language]}
          value={t('sketchCount', {count: sketchCount})}
        />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({section: {marginTop: SPACING.md}});
