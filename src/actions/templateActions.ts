import { getPlans } from '../database/planQueries';
import { getLayout, getLiveTemplate } from '../database/templateQueries';
import { resolveTarget, type ApplyTarget } from '../domain/applyTargets';
import { createStandalonePlan } from '../domain/plans';
import type { Template } from '../domain/records';
import { fail } from '../domain/result';
import { createBlockRecords } from '../domain/templateBlocks';
import { computePlacement, getPlacementRange, type LayoutSource } from '../domain/templates';
import { parseName } from '../domain/text';
import type { AppContext } from './AppContext';
import { createDraft, runAction } from './runAction';
import { runProAction } from './runProAction';

/** Saves a day or a week, duplicates a template, or creates an empty one, depending on `source`. */
export function createTemplate(context: AppContext, nameText: string, source: LayoutSource) {
  return runProAction(context, async () => {
    const name = parseName(nameText);
    if (!name.ok) {
      return name;
    }
    const layout = await getLayout(context.database, source, context.stores.settings.getState().weekStart);
    if (!layout) {
      return fail('templateNotFound');
    }
    const { createId } = context.services;
    const template: Template = {
      type: 'template',
      id: createId(),
      name: name.value,
      kind: layout.kind,
      updatedAt: 0,
      deleted: false,
    };
    const blocks = layout.blocks.flatMap((block) => createBlockRecords(createId(), template.id, block));
    return createDraft([template, ...blocks], template);
  });
}

export function renameTemplate(context: AppContext, templateId: string, nameText: string) {
  return runProAction(context, async () => {
    const name = parseName(nameText);
    if (!name.ok) {
      return name;
    }
    const stored = await getLiveTemplate(context.database, templateId);
    if (!stored) {
      return fail('templateNotFound');
    }
    const template = { ...stored.template, name: name.value };
    return createDraft([template], template);
  });
}

/** Does not require Pro: a template keeps its activities in use, and users can always remove their data. */
export function deleteTemplate(context: AppContext, templateId: string) {
  return runAction(context, async () => {
    const stored = await getLiveTemplate(context.database, templateId);
    if (!stored) {
      return fail('templateNotFound');
    }
    return createDraft(
      [stored.template, ...stored.blockRecords].map((record) => ({ ...record, deleted: true })),
    );
  });
}

/** Applies a template, or copies a day or a week, into the free time of `target` as standalone plans. */
export function applyLayout(context: AppContext, source: LayoutSource, target: ApplyTarget) {
  return runProAction(context, async () => {
    const { weekStart } = context.stores.settings.getState();
    const layout = await getLayout(context.database, source, weekStart);
    if (!layout) {
      return fail('templateNotFound');
    }
    if (layout.blocks.length === 0) {
      return fail('layoutEmpty');
    }
    const resolved = resolveTarget(layout.kind, target, weekStart);
    if (!resolved.ok) {
      return resolved;
    }
    const { dates, range } = resolved.value;
    const { placedBlocks, skippedCount } = computePlacement(
      layout,
      dates,
      await getPlans(context.database, getPlacementRange(range)),
    );
    const plans = placedBlocks.map(({ date, block }) =>
      createStandalonePlan(context.services.createId(), date, block),
    );
    return createDraft(plans, { addedCount: plans.length, skippedCount });
  });
}
