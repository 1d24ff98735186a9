import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectLicense} from '../store/license/licenseSelectors.js';
import {Button} from './Button.js';
import {IconCircle} from './IconCircle.js';
import {ListCard} from './ListCard.js';
import {ListRow} from './ListRow.js';

/** Shows that the licensed feature named `title` is locked, with the reason and the way to unlock it. */
export function LicenseLock({title, style}) {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  const status = useSelector(state => selectLicense(state).status);

  return (
    <ListCard style={style}>
      <ListRow
        isBold
        leading={<IconCircle icon="lock-closed-outline" />}
        title={title}
        subtitle={t(`lock.${status}`)}
        trailing={
          <Button
            variant="link"
            title={t(status === 'overdue' ? 'lock.checkKey' : 'lock.enterKey')}
            onPress={() => navigation.navigate('License')}
          />
        }
      />
    </ListCard>
  );
}
