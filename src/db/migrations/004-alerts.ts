export const CREATE_ALERTS = 'SELECT 1';
