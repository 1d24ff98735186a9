import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {ListRow} from '../../components/ListRow.js';
import {SketchView} from '../../components/SketchView.js';
import {SIZES} from '../../theme/index.js';

/** Shows the sketch of `item` and opens the sketch picker for it. */
export function SketchRow({item}) {
  const {t} = useTranslation('blackboards', {keyPrefix: 'sketch'});
  const navigation = useNavigation();
  const sketch = useSelector(state => state.sketches[item.sketchId]);

  return (
    <ListRow
      isBold
      hasChevron
      leading={
        <SketchView sketchId={item.sketchId} width={SIZES.touchTarget} />
      }
      title={t(sketch ? 'change' : 'choose')}
      subtitle={sketch?.title ?? t('none')}
      onPress={() => navigation.navigate('SketchPicker', {itemId: item.id})}
    />
  );
}
