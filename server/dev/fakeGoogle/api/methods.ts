import { SCOPES } from '../oauth/scopes';

export type QuotaMetric = 'read' | 'expensiveRead' | 'write';

interface MethodRules {
  /** The scopes that cover every file, besides `drive`. `drive.file` covers authorized files. */
  scopes: string[];
  requiredRole: 'reader' | 'writer';
  quotaMetric?: QuotaMetric;
}

const FORM_READ_SCOPES = [SCOPES.formsBody, SCOPES.formsBodyReadonly, SCOPES.driveReadonly];
const WATCH_SCOPES = [...FORM_READ_SCOPES, SCOPES.formsResponsesReadonly];
const METADATA_SCOPES = [SCOPES.driveMetadata, SCOPES.driveMetadataReadonly, SCOPES.driveReadonly];

function defineReaderMethod(scopes: string[], quotaMetric?: QuotaMetric): MethodRules {
  return { scopes, requiredRole: 'reader', quotaMetric };
}

function defineWriterMethod(scopes: string[], quotaMetric?: QuotaMetric): MethodRules {
  return { scopes, requiredRole: 'writer', quotaMetric };
}

export const METHOD_RULES = {
  'forms.create': defineWriterMethod([SCOPES.formsBody], 'write'),
  'forms.get': defineReaderMethod(FORM_READ_SCOPES, 'read'),
  'forms.batchUpdate': defineWriterMethod([SCOPES.formsBody], 'write'),
  'forms.setPublishSettings': defineWriterMethod([SCOPES.formsBody], 'write'),
  'forms.responses.list': defineWriterMethod([SCOPES.formsResponsesReadonly], 'expensiveRead'),
  'forms.watches.create': defineWriterMethod(WATCH_SCOPES, 'write'),
  'forms.watches.list': defineWriterMethod(WATCH_SCOPES, 'read'),
  'forms.watches.renew': defineWriterMethod(WATCH_SCOPES, 'write'),
  'forms.watches.delete': defineWriterMethod(WATCH_SCOPES, 'write'),
  'drive.about.get': defineReaderMethod(METADATA_SCOPES),
  'drive.files.list': defineReaderMethod(METADATA_SCOPES),
  'drive.files.get': defineReaderMethod(METADATA_SCOPES),
  'drive.files.update': defineWriterMethod([SCOPES.driveMetadata]),
  'drive.files.copy': defineWriterMethod([]),
  'drive.permissions.list': defineWriterMethod(METADATA_SCOPES),
  'drive.permissions.create': defineWriterMethod([]),
  'drive.permissions.delete': defineWriterMethod([]),
};

export type ApiMethod = keyof typeof METHOD_RULES;
