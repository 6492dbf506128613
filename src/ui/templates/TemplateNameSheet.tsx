import { useState } from 'react';

import type { Result } from '../../domain/result';
import type { LayoutSource } from '../../domain/templates';
import { Card } from '../components/Card';
import { FieldError } from '../components/FieldError';
import { NameCounter } from '../components/NameCounter';
import { Section } from '../components/Section';
import { Sheet, useSheet } from '../components/Sheet';
import { SheetHeader } from '../components/SheetHeader';
import { TextField } from '../components/TextField';
import { useSingleFlight } from '../hooks/useSingleFlight';
import { useSourceLayout } from '../hooks/useTemplates';
import { useRequirePro } from '../pro/useRequirePro';
import { ContinuationCaption } from './ContinuationCaption';
import { TEMPLATE_ERROR_MESSAGES, type TemplateError } from './templateMessages';

export interface NameRequest {
  title: string;
  initialName: string;
  /** Shown under the field. */
  hint?: string;
  /** The content of the template that is named. */
  source: LayoutSource;
  /** Stores the name and returns the template's id. */
  saveName(name: string): Promise<Result<{ id: string }, TemplateError>>;
  /** Called after the sheet has closed. */
  onSaved?(templateId: string): void;
}

export function TemplateNameSheet({ request, onClose }: { request: NameRequest; onClose(): void }) {
  const sheet = useSheet(onClose);
  const requirePro = useRequirePro();
  const layout = useSourceLayout(request.source).data;
  const [name, setName] = useState(request.initialName);
  const [error, setError] = useState<TemplateError | null>(null);

  function changeName(text: string) {
    setName(text);
    setError(null);
  }

  const submitName = useSingleFlight(async () => {
    if (!(await requirePro())) {
      return;
    }
    const result = await request.saveName(name);
    if (result.ok) {
      await sheet.close();
      request.onSaved?.(result.value.id);
    } else {
      setError(result.error);
    }
  });

  return (
    <Sheet
      sheet={sheet}
      label={request.title}
      size="auto"
      isDirty={name !== request.initialName}
      header={<SheetHeader title={request.title} onCancel={sheet.close} onConfirm={submitName} />}
    >
      <Section title="Name" footer={request.hint}>
        <Card className="flex-row items-center gap-3 px-4 py-2">
          <TextField
            label="Name"
            placeholder="Early shift, Week A…"
            variant="heading"
            value={name}
            autoFocus
            selectTextOnFocus
            returnKeyType="done"
            className="flex-1"
            onChangeText={changeName}
            onSubmitEditing={submitName}
          />
          <NameCounter name={name} />
        </Card>
        <FieldError message={error && TEMPLATE_ERROR_MESSAGES[error]} />
      </Section>
      {layout && <ContinuationCaption blocks={layout.blocks} className="px-4" />}
    </Sheet>
  );
}
