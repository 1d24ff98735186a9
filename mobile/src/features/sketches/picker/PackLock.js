import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/Button.js';
import {Card} from '../../../components/Card.js';
import {IconCircle} from '../../../components/IconCircle.js';
import {ListRow} from '../../../components/ListRow.js';
import {SPACING} from '../../../theme/index.js';

export function PackLock({sketchCount}) {
  const {t} = useTranslation('sketches', {keyPrefix: 'locked'});
  const navigation = useNavigation();

  return (
    <Card style={styles.card}>
      <ListRow
        isBold
        leading={<IconCircle icon="lock-closed-outline" />}
        title={t('title', {sketchCount})}
        subtitle={t('message')}
      />
      <Button
        title={t('action')}
        onPress={() => navigation.navigate('Welcome')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, paddingTop: SPACING.sm},
});
