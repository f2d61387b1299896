import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccountServices } from '../context/AccountContext';
import { FormContext, useFormLocalId } from '../context/FormContext';
import { useFormState } from '../hooks/forms/useFormState';
import { useOpenForm } from '../hooks/forms/useOpenForm';
import { FormLoadingScreen } from '../screens/formUnavailable/FormLoadingScreen';
import { FormMissingScreen } from '../screens/formUnavailable/FormMissingScreen';

interface FormLayoutProps {
  localId: string;
  children: ReactNode;
}

/** Wraps each screen of a form, and renders it only once the form's content is loaded. */
export function FormLayout({ localId, children }: FormLayoutProps): ReactElement {
  const { forms } = useAccountServices();
  const title = useStore(
    forms.listStore,
    ({ summaries }) => summaries.find((summary) => summary.localId === localId)?.title,
  );

  if (title === undefined) {
    return <FormMissingScreen />;
  }
  return (
    <FormContext key={localId} value={localId}>
      <LoadedForm title={title}>{children}</LoadedForm>
    </FormContext>
  );
}

function LoadedForm({ title, children }: { title: string; children: ReactNode }): ReactNode {
  useOpenForm(useFormLocalId());
  const isLoaded = useFormState((state) => state.loadState === 'loaded');
  return isLoaded ? children : <FormLoadingScreen title={title} />;
}
