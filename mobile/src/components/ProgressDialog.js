import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {useKeepAwake} from '../hooks/useKeepAwake.js';
import {useTheme} from '../theme/index.js';
import {Button} from './Button.js';
import {Dialog} from './Dialog.js';
import {ProgressBar} from './ProgressBar.js';
import {Text} from './Text.js';

/** Work in progress. `progress` is `{completedCount, totalCount}`, or null while the total is unknown. */
export function ProgressDialog({
  title,
  message,
  progress,
  progressText,
  onCancel,
}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  // The system suspends the app, and with it the work, when the screen locks.
  useKeepAwake();
  return (
    <Dialog
      title={title}
      message={message}
      footer={
        onCancel && (
          <Button variant="secondary" title={t('cancel')} onPress={onCancel} />
        )
      }>
      {progress ? (
        <>
          <ProgressBar
            label={title}
            segments={[{count: progress.completedCount, color: 'accent'}]}
            totalCount={progress.totalCount}
          />
          <Text color="textMuted" align="right">
            {progressText ?? t('progressCount', progress)}
          </Text>
        </>
      ) : (
        <ActivityIndicator size="large" color={colors.accent} />
      )}
    </Dialog>
  );
}
