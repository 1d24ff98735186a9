import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {Card} from '../../../components/Card.js';
import {Icon} from '../../../components/Icon.js';
import {Text} from '../../../components/Text.js';
import {selectWorkType} from '../../../store/projects/projectSelectors.js';
import {SPACING} from '../../../theme/index.js';

/** Returns to `item.lastEntry`, on the screen where it was typed. */
export function ContinueCard({item}) {
  const {t} = useTranslation('projects');
  const navigation = useNavigation();
  const workType = useSelector(state => selectWorkType(state, item.workTypeId));
  const {pointId, mode} = item.lastEntry;
  const {label} = item.points.find(point => point.id === pointId);
  const isStation = mode === 'station';
  const details = isStation ? [label] : [item.name, label];

  function openLastPoint() {
    // The second tap of a double tap would push both screens again.
    if (!navigation.isFocused()) {
      return;
    }
    navigation.navigate('Project', {projectId: workType.projectId});
    if (isStation) {
      navigation.navigate('Station', {
        workTypeId: workType.id,
        stationLabel: label,
      });
    } else {
      navigation.navigate('Sheet', {itemId: item.id, pointId});
    }
  }

  return (
    <Card
      isSelected
      label={t('list.continue')}
      accessibilityHint={[workType.name, ...details].join(' · ')}
      style={styles.card}
      onPress={openLastPoint}>
      <View style={styles.texts}>
        <Text isBold size="caption" color="textMuted" style={styles.caption}>
          {t('list.continue')}
        </Text>
        <View style={styles.line}>
          <Text isBold numberOfLines={1} style={styles.workTypeName}>
            {workType.name}
          </Text>
          {details.map((text, index) => (
            <Text key={index} isBold numberOfLines={1} style={styles.detail}>
              · {text}
            </Text>
          ))}
        </View>
      </View>
      <Icon name="arrow-forward-circle" size="hero" color="link" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.md,
  },
  texts: {flex: 1},
  line: {flexDirection: 'row', gap: SPACING.xs},
  workTypeName: {flexShrink: 1},
  detail: {flexShrink: 0, maxWidth: '40%'},
  caption: {letterSpacing: 1, textTransform: 'uppercase'},
});
