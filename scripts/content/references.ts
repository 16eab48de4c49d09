import type { Content, Treatment, Variant } from '@/stains/interfaces/content.interface';

/** Ids in content.steps and content.stepLists. */
export interface References {
  stepIds: string[];
  listIds: string[];
}

/** Returns roots with every test, follow-up and branch that they refer to, directly or not. */
function resolveReferences(content: Content, roots: References): References {
  const listIds = new Set(roots.listIds);
  const stepIds = new Set([
    ...roots.stepIds,
    ...roots.listIds.flatMap(id => content.stepLists[id]),
  ]);
  // Set.forEach also visits the members that are added during the iteration.
  stepIds.forEach(stepId => {
    const { testIds = [], followUpListIds = [], airingStepId, branch } = content.steps[stepId];
    testIds.concat(airingStepId ?? []).forEach(id => stepIds.add(id));
    for (const listId of [...followUpListIds, ...(branch?.closingListIds ?? [])]) {
      listIds.add(listId);
      content.stepLists[listId].forEach(id => stepIds.add(id));
    }
  });
  return { stepIds: [...stepIds], listIds: [...listIds] };
}

function listVariantStepIds({ opening, stages }: Variant): string[] {
  return [...opening.flat(), ...stages.flatMap(stage => stage.stepIds)];
}

export function listTreatmentReferences(content: Content, treatment: Treatment): References {
  const { variants, noProductListId } = treatment;
  return resolveReferences(content, {
    stepIds: variants.flatMap(listVariantStepIds),
    listIds: [noProductListId, ...variants.flatMap(variant => variant.closingListIds)],
  });
}

export function listSharedReferences(content: Content): References {
  const { rinseOnly, itemChecks, removerRinse, waterTest, testPatchRinse, skippedProductRinse } =
    content.sharedSteps;
  const lists = [...itemChecks, removerRinse, waterTest, testPatchRinse, skippedProductRinse];
  return resolveReferences(content, {
    stepIds: [...listVariantStepIds(rinseOnly), ...lists.flat()],
    listIds: rinseOnly.closingListIds,
  });
}
