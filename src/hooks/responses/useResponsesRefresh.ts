import { useAccountServices } from '../../context/AccountContext';
import { useFormLocalId } from '../../context/FormContext';

/** Fetches the form too: answers to a question that it lacks would show as a deleted question's. */
export function useResponsesRefresh(): () => Promise<unknown> {
  const { forms, responses } = useAccountServices();
  const localId = useFormLocalId();
  return () => Promise.all([responses.refreshResponses(localId), forms.refreshForm(localId)]);
}
