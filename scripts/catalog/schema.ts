import { z } from 'zod';

import { LIT_COLORS, MANUAL_ACTIONS, MAX_STEP_COUNT, SEVERITIES } from '../../src/types/guidance';
import type { LocalizedText } from '../../src/types/language';
import { EQUIPMENT_TYPES, FUEL_TYPES } from '../../src/types/vehicle';

/** Ordered from most to least common. */
export const PREVALENCES = ['every-car', 'most', 'some'] as const;

const MAX_MEANING_LENGTH = 400;
/** Devanagari vowel signs count as characters but add little width. */
const HINDI_LENGTH_FACTOR = 1.3;

function createTextSchema(maxLength: number): z.ZodType<LocalizedText> {
  const maxHindiLength = Math.min(Math.ceil(maxLength * HINDI_LENGTH_FACTOR), MAX_MEANING_LENGTH);
  return z.strictObject({
    en: z.string().min(1).max(maxLength),
    hi: z.string().min(1).max(maxHindiLength),
  });
}

const id = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const httpsUrl = z.url({ protocol: /^https$/ });
const fuels = z.array(z.enum(FUEL_TYPES)).min(1);
const years = z.strictObject({ from: z.int(), to: z.int().nullable() });
const phrases = z.array(z.string().min(1));

const keywords = z.strictObject({
  names: phrases.min(1),
  shapes: phrases,
  messages: phrases,
  symptoms: phrases,
  hindi: phrases.min(1),
  romanHindi: phrases.min(1),
});

// The length limits keep the verdict, summary and "stop if" above the fold at 360×640.
const advice = z.strictObject({
  summary: createTextSchema(80),
  stopIf: createTextSchema(130).optional(),
  never: createTextSchema(100).optional(),
  meaning: createTextSchema(MAX_MEANING_LENGTH),
  steps: z.array(createTextSchema(190)).min(1).max(MAX_STEP_COUNT),
});

export const overrideSchema = advice.partial();

const state = advice.extend({
  id,
  severity: z.enum(SEVERITIES),
  color: z.enum(LIT_COLORS),
  flashing: z.boolean().default(false),
  name: createTextSchema(26),
  badge: createTextSchema(12).optional(),
  answer: createTextSchema(24).optional(),
  stateKeywords: phrases.default([]),
  ev: overrideSchema.optional(),
});

export const lampSchema = z.strictObject({
  powertrains: z.array(z.enum([...FUEL_TYPES, ...EQUIPMENT_TYPES])).min(1),
  brands: z.array(id).default([]),
  prevalence: z.enum(PREVALENCES),
  colors: z.array(z.enum(LIT_COLORS)).min(1),
  manualHint: z.string().max(60).nullable(),
  lookAlikes: z.array(id),
  sources: phrases.default([]),
  question: createTextSchema(52).optional(),
  states: z.array(state).min(1).max(4),
  keywords,
});

export const emergencySchema = z.strictObject({
  order: z.int(),
  fuels,
  name: createTextSchema(32),
  ...advice.pick({ summary: true, never: true, steps: true }).required().shape,
  ev: overrideSchema.pick({ summary: true, never: true, steps: true }).optional(),
  sources: phrases.default([]),
  keywords,
});

export const manualSchema = z.strictObject({
  model: id,
  edition: z
    .string()
    .regex(/^\d{4}(-(0[1-9]|1[0-2]))?$/)
    .nullable(),
  source: z.string().min(1),
  url: httpsUrl.nullable(),
  fuels,
  years,
  rows: z.array(
    z.strictObject({
      icon: id,
      page: z.string().nullable(),
      pdfPage: z.int().positive().nullable(),
      action: z.enum(MANUAL_ACTIONS),
      override: id.optional(),
    }),
  ),
});

const model = z.strictObject({
  id,
  name: z.string().min(1),
  aliases: phrases.default([]),
  fuels,
  equipment: z.array(z.enum(EQUIPMENT_TYPES)).default([]),
  years,
  manualLinks: z
    .array(
      z.strictObject({
        url: httpsUrl,
        note: createTextSchema(48).optional(),
        years: years.optional(),
        source: z.url().optional(),
      }),
    )
    .default([]),
});

export const brandSchema = z.strictObject({
  order: z.int(),
  name: z.string().min(1),
  aliases: phrases.default([]),
  serviceSearchTerm: z.string().min(1),
  helpline: z
    .strictObject({
      number: z.string().regex(/^\d[\d ]+\d$/),
      kind: z.enum(['roadside', 'customer-care']),
      sources: z.array(z.url()).min(1),
    })
    .nullable(),
  serviceLocatorUrl: httpsUrl.nullable(),
  manualPortalUrl: httpsUrl.nullable(),
  evManualPortalUrl: httpsUrl.optional(),
  models: z.array(model).min(1),
});

export const indexSchema = z.strictObject({
  version: z.int().positive(),
  stopStep: createTextSchema(60),
  leadingIcons: z.array(id),
  urgentIcons: z.array(id),
  relatedLamps: z.array(z.array(id).min(2)),
  combinations: z.array(
    z.strictObject({
      icons: z.array(z.array(id).min(1)).min(2),
      result: id,
      explanation: createTextSchema(190),
    }),
  ),
});

export const searchSchema = z.strictObject({ stopWords: phrases, synonyms: phrases });

/** A record together with the id taken from its file name. */
export type Identified<T> = T & { id: string };

export type LampSource = Identified<z.infer<typeof lampSchema>>;
export type StateSource = z.infer<typeof state>;
export type AdviceSource = z.infer<typeof overrideSchema>;
export type EmergencySource = Identified<z.infer<typeof emergencySchema>>;
export type ManualSource = Identified<z.infer<typeof manualSchema>>;
export type BrandSource = Identified<z.infer<typeof brandSchema>>;

export interface CatalogSource {
  index: z.infer<typeof indexSchema>;
  search: z.infer<typeof searchSchema>;
  brands: BrandSource[];
  lamps: LampSource[];
  emergencies: EmergencySource[];
  manuals: ManualSource[];
  overrides: Identified<AdviceSource>[];
}
