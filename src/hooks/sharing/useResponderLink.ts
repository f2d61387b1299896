import { buildResponderLink, type ResponderLink } from '../../domain/sharing/responderLink';
import { useForm } from '../forms/useForm';
import { useAnswerDefaults } from './useAnswerDefaults';

/** The open form's link with its defaults; `null` until the form exists at Google. */
export function useResponderLink(): ResponderLink | null {
  const { data: defaults = {} } = useAnswerDefaults();
  return buildResponderLink(useForm(), defaults);
}
