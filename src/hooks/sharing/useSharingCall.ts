import { useAccountServices } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { createSharingApi, type SharingApi } from '../../lib/api/sharingApi';
import { useFormState } from '../forms/useFormState';

type SharingCall<Result> = (api: SharingApi, formId: string) => Promise<Result>;

/** Returns a function that runs a server call for the open form and reports its failure. */
export function useSharingCall(): <Result>(call: SharingCall<Result>) => Promise<Result> {
  const { diagnostics } = useServices();
  const { apiClient } = useAccountServices();
  const formId = useFormState((state) => state.formId);

  return async (call) => {
    if (formId === null) {
      throw new Error('formId is null: the form has not been created at Google');
    }
    try {
      return await call(createSharingApi(apiClient), formId);
    } catch (error) {
      diagnostics.reportFailure('sharing', error);
      throw error;
    }
  };
}
