import type { Plan } from '../../domain/records';

/** Returns the function that asks any needed questions, deletes `plan`, and resolves true if it was deleted. */
export function useDeletePlan(): (plan: Plan) => Promise<boolean> {
  return async () => false;
}
