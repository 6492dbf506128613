import { Q } from '@nozbe/watermelondb';

import { compareStrings, groupBy } from '../domain/collections';
import type { TemplateBlock } from '../domain/records';
import type { TemplateWithBlocks } from '../domain/templates';
import { compareByStart } from '../domain/timeRange';
import type { Database, DatabaseChange } from './database';
import { getRecord, getRecords } from './reads';

async function getLiveBlocks(database: Database, ...clauses: Q.Clause[]): Promise<TemplateBlock[]> {
  const blocks = await getRecords(database, 'templateBlock', Q.where('deleted', false), ...clauses);
  return blocks.sort((first, second) => compareByStart(first, second) || compareStrings(first.id, second.id));
}

/** Returns the live templates, ordered by name. */
export async function getTemplates(database: Database): Promise<TemplateWithBlocks[]> {
  const [templates, blocks] = await Promise.all([
    getRecords(database, 'template', Q.where('deleted', false)),
    getLiveBlocks(database),
  ]);
  const blocksByTemplateId = groupBy(blocks, (block) => block.templateId);
  return templates
    .sort((first, second) => first.name.localeCompare(second.name) || compareStrings(first.id, second.id))
    .map((template) => ({ ...template, blocks: blocksByTemplateId.get(template.id) ?? [] }));
}

/** Returns the template's record and its live blocks, or null if the template is missing or deleted. */
export async function getLiveTemplate(database: Database, templateId: string) {
  const template = await getRecord(database, 'template', templateId);
  if (!template || template.deleted) {
    return null;
  }
  return { template, blocks: await getLiveBlocks(database, Q.where('template_id', templateId)) };
}

export function affectsTemplates(change: DatabaseChange): boolean {
  return change.changes.some(({ after }) => after.type === 'template' || after.type === 'templateBlock');
}
