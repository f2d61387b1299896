export interface ResponsesService {
  close(): Promise<void>;
}
export function createResponsesService(_dependencies: object): ResponsesService {
  return { async close() {} };
}
