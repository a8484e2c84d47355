import type { Template, TemplatePatch } from './schemas.js';

interface TemplateElement {
  id: string;
  name: string;
}

function isSameElement(first: TemplateElement, second: TemplateElement): boolean {
  return first.id === second.id || first.name.toLowerCase() === second.name.toLowerCase();
}

/** Returns the patched template. Elements that another editor added meanwhile end their lists. */
export function applyTemplatePatch(
  template: Template,
  { knownElementIds, ...fields }: TemplatePatch,
): Template {
  const patched = { ...template, ...fields };
  if (!knownElementIds) return patched;

  const mergeElements = <Element extends TemplateElement>(
    patchedElements: Element[],
    storedElements: Element[],
  ): Element[] => [
    ...patchedElements,
    ...storedElements.filter(
      (stored) =>
        !knownElementIds.includes(stored.id) &&
        !patchedElements.some((element) => isSameElement(element, stored)),
    ),
  ];
  return {
    ...patched,
    tasks: mergeElements(patched.tasks, template.tasks),
    benchmarks: mergeElements(patched.benchmarks, template.benchmarks),
    checklists: mergeElements(patched.checklists, template.checklists),
  };
}
