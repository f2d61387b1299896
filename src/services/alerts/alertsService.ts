export interface AlertsService {
  pollCounts(): Promise<void>;
  close(): Promise<void>;
}
export async function createAlertsService(_dependencies: object): Promise<AlertsService> {
  return { async pollCounts() {}, async close() {} };
}
