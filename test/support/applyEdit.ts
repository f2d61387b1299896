import type { Form } from '../../src/domain/forms/types';
import { applyOps } from '../../src/domain/ops/applyOps';
import type { FormEdit } from '../../src/domain/ops/types';

export function applyEdit(form: Form, edit: FormEdit) {
  return applyOps(form, edit(form));
}
