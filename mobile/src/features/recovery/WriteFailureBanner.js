import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';

import {Notice} from '../../components/Notice.js';
import {useTask} from '../../hooks/useTask.js';
import {flushStore} from '../../store/persistence/flushStore.js';
import {selectStorageStatus} from '../../store/persistence/storageStatusSlice.js';
import {createStyles, SPACING} from '../../theme/index.js';

/** Shows a banner above `children` while a change is not stored. The banner then takes the top inset. */
export function WriteFailureBanner({children}) {
  const {t} = useTranslation('recovery');
  const styles = useStyles();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const task = useTask({hasInlineError: true});
  const {hasWriteFailed} = useSelector(selectStorageStatus);

  return (
    <>
      {hasWriteFailed && (
        <View
          style={[
            styles.banner,
            {
              paddingTop: insets.top + SPACING.sm,
              paddingLeft: insets.left,
              paddingRight: insets.right,
            },
          ]}>
          <Notice
            tone="danger"
            title={t('writeFailedTitle')}
            message={t('writeFailedMessage')}
            action={{
              title: t('retry'),
              isBusy: task.isRunning,
              onPress: () => task.run(() => dispatch(flushStore())),
            }}
            style={styles.notice}
          />
        </View>
      )}
      <SafeAreaInsetsContext
        value={hasWriteFailed ? {...insets, top: 0} : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const useStyles = createStyles(colors => ({
  banner: {backgroundColor: colors.background},
  notice: {marginHorizontal: SPACING.sm},
}));
