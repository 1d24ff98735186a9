import {useTranslation} from 'react-i18next';

import {ListCard} from '../../../components/ListCard.js';
import {ListRow} from '../../../components/ListRow.js';

/** The categories with their counts. With `onSelect`, each row is a button. */
export function CategoryList({categories, onSelect}) {
  const {t, i18n} = useTranslation('sketches');
  return (
    <ListCard>
      {categories.map(({id, name, sketchCount}) => (
        <ListRow
          key={id}
          title={name[i18n.language]}
          value={t('sketchCount', {count: sketchCount})}
          hasChevron={Boolean(onSelect)}
          onPress={onSelect && (() => onSelect(id))}
        />
      ))}
    </ListCard>
  );
}
