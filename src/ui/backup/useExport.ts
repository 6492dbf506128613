import { useEffect, useRef, useState } from 'react';

import { exportBackup } from '../../actions/backupActions';
import { useApp } from '../hooks/useApp';
import { useSingleFlight } from '../hooks/useSingleFlight';
import { useToast } from '../overlays/useToast';
import { EXPORT_ERROR_MESSAGES } from './backupMessages';

/** `exportFraction` is null unless an export is in progress. `exportError` remains until the next export. */
export function useExport() {
  const app = useApp();
  const toast = useToast();
  const [exportFraction, setExportFraction] = useState<number | null>(null);
  const [exportError, setExportError] = useState<string | null>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const startExport = useSingleFlight(async () => {
    setExportError(null);
    setExportFraction(0);
    const result = await exportBackup(app, setExportFraction);
    setExportFraction(null);
    if (result.ok) {
      toast.show('Backup saved');
    } else if (result.error !== 'cancelled') {
      // The export continues after the user leaves the screen, and its failure must still be shown.
      const showError = isMounted.current ? setExportError : toast.showError;
      showError(EXPORT_ERROR_MESSAGES[result.error]);
    }
  });

  return { exportFraction, exportError, startExport };
}
