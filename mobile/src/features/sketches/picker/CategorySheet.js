import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ListRow} from '../../../components/ListRow.js';
import {Sheet} from '../../../components/Sheet.js';
import {createStyles, RADII, SPACING} from '../../../theme/index.js';
import {SketchPicture} from './SketchPicture.js';

const THUMBNAIL_WIDTH = 72;

/** Lists the categories, each with its first sketch among `packSketches`. */
export function CategorySheet({categories, packSketches, onSelect, onClose}) {
  const {t, i18n} = useTranslation('sketches');
  const styles = useStyles();

  return (
    <Sheet title={t('categories')} onClose={onClose}>
      <View>
        {categories.map(({id, name, sketchCount}) => (
          <ListRow
            key={id}
            hasChevron
            isBold
            leading={
              <View style={styles.thumbnail}>
                <SketchPicture
                  sketch={packSketches.find(sketch => sketch.categoryId === id)}
                />
              </View>
            }
            title={name[i18n.language]}
            subtitle={t('sketchCount', {count: sketchCount})}
            style={styles.row}
            onPress={() => onSelect(id)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(colors => ({
  row: {paddingVertical: SPACING.xs},
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.surfaceRaised,
  },
}));
