import { useAccountServices } from '../../context/AccountContext';
import { useFormLocalId } from '../../context/FormContext';

/** Fetches the form too, since its options and answer keys shape the charts. */
export function useResponsesRefresh(): () => Promise<unknown> {
  const { forms, responses } = useAccountServices();
  const localId = useFormLocalId();
  return () => Promise.all([responses.refreshResponses(localId), forms.refreshForm(localId)]);
}
