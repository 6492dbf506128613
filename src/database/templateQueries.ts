import { Q } from '@nozbe/watermelondb';

import { compareStrings, groupBy } from '../domain/collections';
import { addDays, type Weekday } from '../domain/dates';
import { getPeriodRange } from '../domain/periods';
import type { TemplateBlock } from '../domain/records';
import { joinContinuations } from '../domain/templateBlocks';
import {
  createPeriodLayout,
  type Layout,
  type LayoutSource,
  type TemplateWithBlocks,
} from '../domain/templates';
import { compareByStart } from '../domain/timeRange';
import type { Database, DatabaseChange } from './database';
import { getPlans } from './planQueries';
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
    .map((template) => ({
      ...template,
      blocks: joinContinuations(template.kind, blocksByTemplateId.get(template.id) ?? []),
    }));
}

/** Returns null if the template is missing or deleted. `blocks` is the joined form of the live `blockRecords`. */
export async function getLiveTemplate(database: Database, templateId: string) {
  const template = await getRecord(database, 'template', templateId);
  if (!template || template.deleted) {
    return null;
  }
  const blockRecords = await getLiveBlocks(database, Q.where('template_id', templateId));
  return { template, blockRecords, blocks: joinContinuations(template.kind, blockRecords) };
}

/** Returns null if `source` is a template that has been deleted. */
export async function getLayout(
  database: Database,
  source: LayoutSource,
  weekStart: Weekday,
): Promise<Layout | null> {
  switch (source.type) {
    case 'template': {
      const stored = await getLiveTemplate(database, source.templateId);
      return stored && { kind: stored.template.kind, blocks: stored.blocks };
    }
    case 'period': {
      const range = getPeriodRange(source.kind, source.date, weekStart);
      const paddedRange = { startDate: addDays(range.startDate, -1), endDate: addDays(range.endDate, 1) };
      return createPeriodLayout(source.kind, range, await getPlans(database, paddedRange));
    }
    case 'empty':
      return { kind: source.kind, blocks: [] };
  }
}

export function affectsTemplates(change: DatabaseChange): boolean {
  return change.changes.some(({ after }) => after.type === 'template' || after.type === 'templateBlock');
}
