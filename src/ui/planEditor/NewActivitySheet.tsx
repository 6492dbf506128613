import { useState } from 'react';

import { ActivityEditorSheet } from '../activityEditor/ActivityEditorSheet';
import { useApp } from '../hooks/useApp';

/** `onClose` receives the id of the created activity, or null if the user cancelled. */
export function NewActivitySheet({ onClose }: { onClose(activityId: string | null): void }) {
  const viewStore = useApp().stores.view;
  const [initialActivityId] = useState(viewStore.getState().selectedActivityId);

  // The activity editor makes the created activity the palette's selection.
  function handleClose() {
    const { selectedActivityId } = viewStore.getState();
    onClose(selectedActivityId === initialActivityId ? null : selectedActivityId);
  }

  return <ActivityEditorSheet activity={null} onClose={handleClose} />;
}
