export type DiagnosticArea = 'sync' | 'sharing';

export interface DiagnosticsService {
  /** Reports only the error's code. Never throws, and sends nothing while diagnostics are off. */
  reportFailure(area: DiagnosticArea, error: unknown): void;
}

export function createDiagnosticsService(_dependencies: object): DiagnosticsService {
  return { reportFailure() {} };
}
