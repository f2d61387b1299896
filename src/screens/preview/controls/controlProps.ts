import type { Question } from '../../../domain/forms/types';

export interface ControlProps {
  question: Question;
  /** The accessibility label: the question's title. */
  label: string;
}
