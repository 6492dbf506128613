import { getTemplates } from '../../src/database/templateQueries';
import { createTemplateBlock } from '../../src/domain/templateBlocks';
import { formatTime } from '../../src/domain/timeLabels';
import { insertRecords, toRange } from './records';

export function createBlockFields({ start = '9:00', end = '10:00', ...fields } = {}) {
  return { activityId: 'activity', note: '', notify: false, ...toRange(start, end), ...fields };
}

/** Stores a template without an undo entry. Each of `blocks` has `start`, `end` and optional block fields. */
export async function insertTemplate(app, { name = 'Focus day', kind = 'day', blocks = [{}] } = {}) {
  const { createId } = app.services;
  const id = createId();
  const [template, ...storedBlocks] = await insertRecords(app, [
    { type: 'template', id, name, kind, updatedAt: 0, deleted: false },
    ...blocks.map((block) =>
      createTemplateBlock(createId(), id, { dayOffset: 0, ...createBlockFields(block) }),
    ),
  ]);
  return { ...template, blocks: storedBlocks, source: { type: 'template', templateId: id } };
}

export async function getTemplateNames(app) {
  return (await getTemplates(app.database)).map((template) => template.name);
}

/** Returns the blocks of one day of the first template as strings such as "9:00-10:15". */
export async function getBlockTimes(app, dayOffset = 0) {
  const [template] = await getTemplates(app.database);
  return template.blocks
    .filter((block) => block.dayOffset === dayOffset)
    .map((block) => `${formatTime(block.startMin, true)}-${formatTime(block.endMin, true)}`);
}
