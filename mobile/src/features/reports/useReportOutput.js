import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {showToast} from '../../components/ToastHost.js';
import {useDialogs} from '../../hooks/useDialogs.js';
import {useServices} from '../../hooks/useServices.js';
import {useTask} from '../../hooks/useTask.js';
import {
  REPORT_MIME_TYPES,
  writeReportFiles,
} from '../../store/reports/writeReportFiles.js';

const SCOPE_ICONS = {
  item: 'document-outline',
  workType: 'documents-outline',
  project: 'folder-open-outline',
};

/** Prints and shares the report form. `scopes` is a result of `listReportScopes`. */
export function useReportOutput({project, scopes}) {
  const {t, i18n} = useTranslation('reports');
  const dispatch = useDispatch();
  const {printer, sharing} = useServices();
  const {showMenu} = useDialogs();
  const writeTask = useTask({hasInlineError: true});
  // Separate from `writeTask`, so that the progress dialog closes before the system's sheet opens.
  const systemSheetTask = useTask();
  const [splitReport, setSplitReport] = useState(null);
  const [itemScope] = scopes;

  /** Resolves to the files, or to undefined after a failure or a cancellation. */
  function writeFiles({format, scope, onRetry}) {
    return writeTask.run(async taskOptions => {
      const request = {project, scope, format, language: i18n.language};
      try {
        return await dispatch(writeReportFiles({...request, ...taskOptions}));
      } catch (error) {
        if (!taskOptions.signal.aborted) {
          showToast({
            tone: 'danger',
            title: t('writeFailed'),
            action: {title: t('retry'), onPress: onRetry},
          });
        }
        throw error;
      }
    });
  }

  function describeScope({kind, name, entries}) {
    const [{workType, item}] = entries;
    return kind === 'item'
      ? `${workType.name} · ${item.name}`
      : `${name} · ${t('itemCount', {count: entries.length})}`;
  }

  async function shareScope(format, scope) {
    const onRetry = () => shareScope(format, scope);
    const files = await writeFiles({format, scope, onRetry});
    const mimeType = REPORT_MIME_TYPES[format];
    if (files?.length === 1) {
      await systemSheetTask.run(() =>
        sharing.shareFile({uri: files[0].uri, mimeType}),
      );
    } else if (files) {
      setSplitReport({files, mimeType});
    }
  }

  function shareReport(format) {
    if (scopes.length === 1) {
      shareScope(format, itemScope);
      return;
    }
    showMenu({
      title: t(`share.${format}`),
      actions: scopes.map(scope => ({
        icon: SCOPE_ICONS[scope.kind],
        title: t(`scopes.${scope.kind}`),
        subtitle: describeScope(scope),
        onPress: () => shareScope(format, scope),
      })),
    });
  }

  async function printItem() {
    const files = await writeFiles({
      format: 'pdf',
      scope: itemScope,
      onRetry: printItem,
    });
    if (files) {
      await systemSheetTask.run(() =>
        printer.openPrintDialog({uri: files[0].uri, orientation: 'landscape'}),
      );
    }
  }

  return {
    shareReport,
    printItem,
    writeTask,
    splitReport,
    closeSplitReport: () => setSplitReport(null),
  };
}
