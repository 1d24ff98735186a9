import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '../../../components/Icon.js';
import {ListCard} from '../../../components/ListCard.js';
import {ListRow} from '../../../components/ListRow.js';
import {Text} from '../../../components/Text.js';
import {createStyles, RADII, SPACING} from '../../../theme/index.js';

const STEPS = ['create', 'save', 'confirm'];

function StepMarker({index, currentIndex}) {
  const styles = useStyles();
  if (index < currentIndex) {
    return (
      <View style={[styles.marker, styles.completedMarker]}>
        <Icon name="checkmark" color="success" />
      </View>
    );
  }
  const isCurrent = index === currentIndex;
  return (
    <View style={[styles.marker, isCurrent && styles.currentMarker]}>
      <Text isBold color={isCurrent ? 'onAccent' : 'textMuted'}>
        {index + 1}
      </Text>
    </View>
  );
}

export function BackupSteps({currentStep}) {
  const {t} = useTranslation('exports');
  const styles = useStyles();
  return (
    <ListCard>
      {STEPS.map((step, index) => (
        <ListRow
          key={step}
          isBold={step === currentStep}
          leading={
            <StepMarker
              index={index}
              currentIndex={STEPS.indexOf(currentStep)}
            />
          }
          title={t(`backup.steps.${step}`)}
          subtitle={t(`backup.steps.${step}Hint`)}
          style={styles.row}
        />
      ))}
    </ListCard>
  );
}

const useStyles = createStyles(colors => ({
  row: {paddingVertical: SPACING.md},
  marker: {
    width: SPACING.xxl,
    height: SPACING.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
  currentMarker: {backgroundColor: colors.accent},
  completedMarker: {backgroundColor: colors.successTint},
}));
