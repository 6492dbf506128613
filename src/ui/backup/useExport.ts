import { useEffect, useRef, useState } from 'react';

import { exportBackup } from '../../actions/backupActions';
import { useApp } from '../hooks/useApp';
import { useSingleFlight } from '../hooks/useSingleFlight';
import { useToast } from '../overlays/useToast';
import { EXPORT_ERRORS } from './backupMessages';

interface ErrorText {
  title: string;
  message: string;
}

/** `exportFraction` is null unless an export is in progress. `exportError` remains until the next export. */
export function useExport() {
  const app = useApp();
  const toast = useToast();
  const [exportFraction, setExportFraction] = useState<number | null>(null);
  const [exportError, setExportError] = useState<ErrorText | null>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  /** The export continues after the user leaves the screen, and its failure must still be shown. */
  function showError(error: ErrorText) {
    if (isMounted.current) {
      setExportError(error);
    } else {
      toast.showError(`${error.title}. ${error.message}`);
    }
  }

  const startExport = useSingleFlight(async () => {
    setExportError(null);
    setExportFraction(0);
    const result = await exportBackup(app, setExportFraction);
    setExportFraction(null);
    if (result.ok) {
      toast.show('Backup saved');
    } else if (result.error !== 'cancelled') {
      showError(EXPORT_ERRORS[result.error]);
    }
  });

  return { exportFraction, exportError, startExport };
}
