import type { FormJson } from '../forms/formSchemas';
import { pickElement, type Random } from '../seededRandom';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export type AnswerSampler = (random: Random, respondentNumber: number) => string[];

export interface SampleForm {
  form: FormJson;
  /** The time since the form's last change. */
  ageMs: number;
  responseCount: number;
  /** By question or row title. Any other question gets uniformly random answers. */
  samplers?: Record<string, AnswerSampler>;
}

export function createNameSampler(role: string): AnswerSampler {
  return (_random, respondentNumber) => [`${role} ${respondentNumber}`];
}

/** Selects one value, in proportion to its integer weight. */
export function createWeightedSampler(weights: Record<string, number>): AnswerSampler {
  const values = Object.entries(weights).flatMap(([value, weight]) =>
    Array.from({ length: weight }, () => value),
  );
  return (random) => [pickElement(random, values)];
}

/** Selects each value independently, with its probability. */
export function createCheckboxSampler(probabilities: Record<string, number>): AnswerSampler {
  return (random) =>
    Object.entries(probabilities)
      .filter(([, probability]) => random() < probability)
      .map(([value]) => value);
}

export function createOptionalSampler(answerRate: number, values: string[]): AnswerSampler {
  return (random) => (random() < answerRate ? [pickElement(random, values)] : []);
}
