import { createAccount } from '../accounts';
import type { GoogleState } from '../googleState';
import { addSampleForms } from './addSampleForms';

const DEMO_TEACHER = {
  email: 'teacher@example.com',
  displayName: 'Demo Teacher',
  summary: 'Sample forms',
};

const DEMO_COLLEAGUE = {
  email: 'colleague@example.com',
  displayName: 'Demo Colleague',
  summary: 'For sharing',
};

export const DEMO_PROFILES = [DEMO_TEACHER, DEMO_COLLEAGUE];

export function addDemoAccounts(state: GoogleState): void {
  addSampleForms(state, createAccount(state, DEMO_TEACHER), createAccount(state, DEMO_COLLEAGUE));
}
