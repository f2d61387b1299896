import { z } from 'zod';

import { METHOD_RULES, type ApiMethod } from '../api/methods';
import { defineMessage, formSchema } from '../forms/formSchemas';
import { formResponseSchema } from '../responses/responseSchemas';

type LoggedMethod = ApiMethod | 'oauth.token';

const FAULT_METHODS: unknown[] = [...Object.keys(METHOD_RULES), 'oauth.token', '*'];

export const newAccountSchema = defineMessage({
  email: z.email(),
  displayName: z.string(),
  hasSampleForms: z.boolean(),
});

export const accountSettingsSchema = defineMessage({
  latencyMs: z.int().nonnegative(),
  modifiedTimeLagMs: z.int().nonnegative(),
  /** `files.list` omits a file for this long after its creation. */
  fileListLagMs: z.int().nonnegative(),
  responsesPageSize: z.int().positive(),
  filesPageSize: z.int().positive(),
  permissionsPageSize: z.int().positive(),
  isQuotaEnforced: z.boolean(),
  /** New forms collect verified e-mail addresses, and only this domain can respond to them. */
  workspaceDomain: z.string(),
});

export const faultSchema = z.strictObject({
  method: z.custom<LoggedMethod | '*'>((method) => FAULT_METHODS.includes(method)),
  /** An HTTP status and `hang` skip the method. `loseReply` and `commitThenHang` run it first. */
  effect: z.literal([400, 401, 403, 404, 429, 500, 503, 'hang', 'loseReply', 'commitThenHang']),
  count: z.int().positive().default(1),
  /** The number of matching requests that succeed before the fault starts. */
  skipCount: z.int().nonnegative().default(0),
  message: z.string().optional(),
  reason: z.string().optional(),
});

export const consentSchema = z.strictObject({
  email: z.string(),
  deniedScopes: z.array(z.string()).default([]),
  pickedFileId: z.string().optional(),
});

export const formImportSchema = defineMessage({
  responses: z.array(formResponseSchema),
  /** Whether `drive.file` covers the form, as if the app had created it. Defaults to false. */
  isAppAuthorized: z.boolean(),
  /** A legacy form has no publish settings. */
  isLegacy: z.boolean(),
  isInSharedDrive: z.boolean(),
  /** Defaults to `form.publishSettings`, or else to true. */
  isPublished: z.boolean(),
  modifiedTime: z.iso.datetime(),
}).extend({ form: formSchema });

export type NewAccount = z.infer<typeof newAccountSchema>;
export type AccountSettings = z.infer<typeof accountSettingsSchema>;
export type Fault = z.infer<typeof faultSchema>;
export type FaultInput = z.input<typeof faultSchema>;
export type ConsentInput = z.input<typeof consentSchema>;
export type FormImport = z.infer<typeof formImportSchema>;

export interface AccountProfile {
  sub: string;
  email: string;
  displayName: string;
}

export interface FormSummary {
  formId: string;
  name: string;
  title: string;
  isAppAuthorized: boolean;
  isTrashed: boolean;
  responseCount: number;
}

export interface LoggedRequest {
  method: LoggedMethod;
  /** Absent until the method has run, so also during a `hang` fault. */
  status?: number;
  formId?: string;
  query: Record<string, string>;
  body?: unknown;
}
