import type { TFunction } from 'i18next';
import type { Resolver } from 'react-hook-form';
import { z } from 'zod';

import type { Preplan, PreplanPatch, UploadPreplanData } from '@/api/generated/types.gen';
import { zPreplan } from '@/api/generated/zod.gen';
import { createFormResolver, withTrim } from '@/components/settings/form-validation';

const { name, address, hazardNote, overlayType, lat, lon } = zPreplan.shape;

const formSchema = z.object({
  name: withTrim(name),
  hazardNote: withTrim(hazardNote),
  overlayType,
  location: z.object({ address: withTrim(address), lat, lon }),
});

export type PreplanForm = z.infer<typeof formSchema>;

/** A plan with neither an address nor a position could never appear at an incident. */
export function createPreplanResolver(t: TFunction, kind: Preplan['kind']): Resolver<PreplanForm> {
  const schema = formSchema.refine(
    ({ location }) => kind !== 'plan' || location.lat !== null || location.address !== '',
    {
      path: ['location'],
      error: t('preplans.form.locationRequired'),
    },
  );
  return createFormResolver(t, schema, { name: t('preplans.form.nameRequired') });
}

/** A new pre-plan is named after its file. */
export function buildPreplanForm(preplan: Preplan | undefined, fileName: string): PreplanForm {
  return {
    name: preplan?.name ?? fileName.replace(/\.[^.]*$/, ''),
    hazardNote: preplan?.hazardNote ?? '',
    overlayType: preplan?.overlayType ?? null,
    location: {
      address: preplan?.address ?? '',
      lat: preplan?.lat ?? null,
      lon: preplan?.lon ?? null,
    },
  };
}

export function toPreplanPatch({ location, ...form }: PreplanForm): PreplanPatch {
  return { ...form, ...location, overlayType: form.overlayType ?? undefined };
}

export function toUploadFields(
  form: PreplanForm,
): Omit<UploadPreplanData['body'], 'kind' | 'file'> {
  const patch = toPreplanPatch(form);
  return { ...patch, lat: patch.lat?.toString(), lon: patch.lon?.toString() };
}
