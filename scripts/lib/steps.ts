import { Failure } from './lifetime';

/** The steps named on the command line, or all of them. */
export function chooseSteps<Step>(
  steps: Record<string, Step>,
  chosen: string[]
): [string, Step][] {
  if (chosen.some((name) => !(name in steps)))
    throw new Failure(`Choose from: ${Object.keys(steps).join(', ')}`);
  return Object.entries(steps).filter(
    ([name]) => chosen.length === 0 || chosen.includes(name)
  );
}
