export const CREATE_RESPONSES = 'SELECT 1';
